import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useEffect, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { useHistory } from '@/hooks/use-history';
import { useLatestScan } from '@/hooks/use-latest-scan';
import { visibleScans } from '@/lib/history/listing';
import type { StorageProblem } from '@/lib/storage/errors';
import { isDamaged } from '@/lib/storage/repository';

import { DamagedRow } from './damaged-row';

/** An ordinary launch has read History well within this, and says nothing. */
const PATIENCE_MS = 2_000;

const PROBLEMS: Record<StorageProblem, Omit<ComponentProps<typeof Banner>, 'tone'>> = {
  unreadable: {
    icon: 'database-alert',
    title: 'Couldn’t read History',
    detail:
      'Nothing has been deleted, and you can still scan and export. If the phone is full, free some space. If nothing helps, delete all history to start afresh.',
  },
  full: {
    icon: 'database-alert',
    title: 'No room to open History',
    detail: 'Your scans are untouched. Free some space on the phone, then try again.',
  },
  newer: {
    icon: 'update',
    title: 'History needs a newer Onceover',
    detail:
      'Your scans are untouched. Update the app to see them, or delete all history to start afresh. Until then you can scan and export, but not save.',
  },
};

function StillOpening() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSlow, PATIENCE_MS, true);
    return () => clearTimeout(timer);
  }, []);

  if (!slow) return null;
  return (
    <Banner
      icon="history"
      tone="brand"
      title="Opening your scans…"
      detail="A long history takes a while after an update. You can scan meanwhile."
    />
  );
}

/** Says why there is no last scan to show, and renders nothing when there is, or none was saved. */
export function StorageNotice() {
  const navigation = useNavigation();
  const loading = useLatestScan() === 'loading';
  const newest = useHistory((state) => visibleScans(state)[0]);
  const problem = useHistory((state) => state.problem);
  const reload = useHistory((state) => state.reload);

  if (problem) {
    const retry = { label: 'Try again', onPress: reload };
    const settings = {
      label: 'Go to Settings',
      onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
    };
    const actions = { unreadable: [retry, settings], full: [retry], newer: [settings] }[problem];
    return <Banner role="alert" tone="warning" {...PROBLEMS[problem]} actions={actions} />;
  }
  if (newest && isDamaged(newest))
    return <DamagedRow key={newest.id} scan={newest} title="Your last scan is damaged" />;
  return loading && <StillOpening />;
}
