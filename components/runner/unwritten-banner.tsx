import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useApp } from '@/contexts/app-context';

const WORDS = {
  progress: {
    title: 'Progress isn’t being stored',
    detail:
      'The phone’s storage may be full. Your answers are safe for as long as the app stays open.',
  },
  save: {
    title: 'Couldn’t save the scan',
    detail: 'It is still here. Free some storage and press Save again, or export it.',
  },
};

export function UnwrittenBanner() {
  const unwritten = useStore(useApp().currentScan.store, (state) => state.unwritten);
  return (
    unwritten && <Banner role="alert" icon="content-save-alert" tone="fail" {...WORDS[unwritten]} />
  );
}
