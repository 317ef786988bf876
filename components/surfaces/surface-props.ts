import type { IconName } from '@/constants/icons';
import type { Scenes } from '@/lib/trials/scene';

/** `icon` is the check's own. */
export type SurfaceProps<Name extends keyof Scenes> = Scenes[Name] & { icon: IconName };
