import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Dialog, discardAction } from '@/components/ui/dialog';
import { useApp } from '@/contexts/app-context';
import type { Scan } from '@/lib/model/scan';
import { isAnswered } from '@/lib/scan/transitions';
import { countOf, formatDateTime } from '@/utils/format';

function progressOf(scan: Scan) {
  const answered = scan.plan.filter((checkId) => isAnswered(scan, checkId));
  return `${answered.length} of ${countOf(scan.plan.length, 'check')} answered`;
}

function ResumeDialog({ scan, onClose }: { scan: Scan; onClose(): void }) {
  const { runner, currentScan } = useApp();
  const navigation = useNavigation();
  const choose = (carryOn: (scan: Scan) => Promise<unknown>) => () => {
    onClose();
    void carryOn(scan);
    if (carryOn !== currentScan.discard) navigation.navigate('Scan');
  };

  return (
    <Dialog
      title="Finish your scan?"
      message={`The scan from ${formatDateTime(scan.startedAt)} was never saved. It has ${progressOf(scan)}.`}
      onDismiss={onClose}
      actions={[
        { label: 'Resume', icon: 'play', onPress: choose(runner.resume) },
        { label: 'Save partial', kind: 'outline', onPress: choose(runner.savePartial) },
        discardAction(choose(currentScan.discard)),
        { label: 'Not now', kind: 'link', onPress: onClose },
      ]}
    />
  );
}

/** Offers, once, a scan that was left in progress when the app last closed. */
export function ResumePrompt() {
  const scan = useStore(useApp().currentScan.unfinished);
  const [over, setOver] = useState(false);
  if (scan === null && !over) setOver(true);
  return scan && !over ? <ResumeDialog scan={scan} onClose={() => setOver(true)} /> : null;
}

/** Keeps such a scan within reach on Home. */
export function UnfinishedScan() {
  const scan = useStore(useApp().currentScan.unfinished);
  const [asking, setAsking] = useState(false);
  if (!scan) return null;

  return (
    <>
      <Banner
        testID="unfinished-scan"
        icon="progress-clock"
        tone="brand"
        title="An unfinished scan"
        detail={`${formatDateTime(scan.startedAt)} · ${progressOf(scan)}`}
        actions={[{ label: 'Finish it', onPress: () => setAsking(true) }]}
      />
      {asking && <ResumeDialog scan={scan} onClose={() => setAsking(false)} />}
    </>
  );
}
