import { registerRootComponent } from 'expo';

import { Root } from '@/app/root';
import { createApp } from '@/lib/create-app';
import type { Services } from '@/lib/services';

const app = createApp({ system: { hideSplash() {} } } as Services);

registerRootComponent(() => <Root app={app} />);
