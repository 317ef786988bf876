import { useState } from 'react';

import { useApp } from '@/contexts/app-context';
import { labelFor } from '@/data/destinations';
import type { Destination } from '@/lib/model/hardware';

/** A button to a page of the system's settings, and what to say if the phone would not open it. */
export function useSettingsLink(destination: Destination) {
  const { phone } = useApp();
  const [failure, setFailure] = useState<string>();
  const onPress = () =>
    phone.visit(destination).then(
      () => setFailure(undefined),
      () =>
        setFailure('That page wouldn’t open. Use the phone’s own Settings app, then come back.'),
    );

  return { button: { label: labelFor(destination, phone.identity.platform), onPress }, failure };
}
