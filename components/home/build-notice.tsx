import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';

/** Keeps a build without the local module, such as Expo Go, from looking like a faulty phone. */
export function BuildNotice() {
  const missing = useStore(useApp().detection, (state) => state.localModuleMissing);
  if (!missing) return null;

  return (
    <Banner
      role="alert"
      icon="puzzle-remove"
      tone="warning"
      title="This build can’t run every test"
      detail="A part of the app that reads the hardware is missing. That is no fault of the phone. Tests shows what can still run."
    />
  );
}
