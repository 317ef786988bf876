import { useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ExportButtons } from '@/components/report/export-buttons';
import { ReportBody } from '@/components/report/report-body';
import { LabelField } from '@/components/report/label-field';
import { Notices } from '@/components/runner/notices';
import { UnwrittenBanner } from '@/components/runner/unwritten-banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useScreensCovered } from '@/hooks/use-cover-screens';
import { useSystemBack } from '@/hooks/use-system-back';
import type { Scan } from '@/lib/scan/scan';
import { concludeScan } from '@/lib/scan/transitions';

export function Result({ scan, onLeave }: { scan: Scan; onLeave(): void }) {
  const { runner, currentScan } = useApp();
  const { saving, unwritten } = useStore(currentScan.store);
  const resting = useStore(runner.store, (state) => state.resting);
  const scroll = useRef<ScrollView>(null);
  const [asking, setAsking] = useState(false);

  const concluded = concludeScan(scan);
  const canChangeAnswers = scan.status === 'in_progress' && !saving;
  const saved = scan.status !== 'in_progress' && unwritten === null;
  const done = () => (saved ? onLeave() : setAsking(true));

  useSystemBack(done, !useScreensCovered());
  useAnnouncement(saved ? 'Saved to History' : 'Result');

  async function save(onSaved?: () => void) {
    setAsking(false);
    if (await currentScan.save()) onSaved?.();
    else scroll.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scroll}
      head={
        <ScreenHead
          title="Result"
          backLabel="Previous check"
          onBack={canChangeAnswers ? runner.goBack : undefined}
          trailing={<Button kind="link" label="Done" onPress={done} style={styles.done} />}
        />
      }
      foot={
        // These lie where the last check's buttons were, under the second half of a double press.
        <View style={[styles.foot, resting && styles.untouchable]}>
          <Button
            label={saved ? 'Saved to History' : 'Save'}
            icon={saved ? 'check-bold' : undefined}
            disabled={saved}
            busy={saving}
            resting={resting}
            onPress={save}
          />
          <ExportButtons scan={concluded} />
        </View>
      }
    >
      <UnwrittenBanner />
      {canChangeAnswers && <Notices />}
      <ReportBody scan={concluded} />
      <LabelField label={scan.label} onChange={(label) => currentScan.set({ ...scan, label })} />

      {asking && (
        <Dialog
          title="Save this scan?"
          message={
            scan.status === 'in_progress'
              ? 'It isn’t in History yet.'
              : 'Its new label isn’t in History yet.'
          }
          onDismiss={() => setAsking(false)}
          actions={[
            { label: 'Save', onPress: () => save(onLeave) },
            { label: 'Discard', kind: 'quiet', icon: 'delete', iconTone: 'fail', onPress: onLeave },
            { label: 'Cancel', kind: 'link', onPress: () => setAsking(false) },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  done: { marginRight: -space.sm },
  foot: { gap: space.md },
  untouchable: { pointerEvents: 'box-only' },
});
