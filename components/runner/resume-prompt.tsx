import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/dialog';
import { useApp } from '@/contexts/app-context';
import { resultOf, type Scan } from '@/lib/scan/scan';
import { countOf, formatDateTime } from '@/utils/format';

/** Offers a scan that was left in progress when the app last closed. */
export function ResumePrompt() {
  const { repository, runner, currentScan } = useApp();
  const navigation = useNavigation();
  const scanning = useStore(currentScan.store, ({ scan }) => scan !== null);
  const [scan, setScan] = useState<Scan | null>(null);

  useEffect(() => {
    // Home already says so when the database cannot be read.
    repository.findUnfinished().then(setScan, () => setScan(null));
  }, [repository]);

  if (!scan || scanning) return null;

  const answered = scan.plan.filter((checkId) => resultOf(scan, checkId)).length;
  const choose = (carryOn: (scan: Scan) => Promise<unknown>) => () => {
    setScan(null);
    void carryOn(scan);
    navigation.navigate('Scan');
  };

  return (
    <Dialog
      title="Finish your scan?"
      message={`The scan from ${formatDateTime(scan.startedAt)} was never saved. It has ${answered} of ${countOf(scan.plan.length, 'check')} answered.`}
      onDismiss={() => setScan(null)}
      actions={[
        { label: 'Resume', icon: 'play', onPress: choose(runner.resume) },
        { label: 'Save partial', kind: 'outline', onPress: choose(runner.savePartial) },
      ]}
    />
  );
}
