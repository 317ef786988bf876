import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ExportButtons } from '@/components/report/export-buttons';
import { LabelField } from '@/components/report/label-field';
import { CompareOffer, RetestButton, TestButton } from '@/components/report/next-steps';
import { ReportBody } from '@/components/report/report-body';
import { HoldAfterMove } from '@/components/runner/hold-after-move';
import { Notices } from '@/components/runner/notices';
import { UnwrittenBanner } from '@/components/runner/unwritten-banner';
import { SettingsLink } from '@/components/tests/settings-link';
import { Button } from '@/components/ui/button';
import { Dialog, discardAction } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSystemBack } from '@/hooks/use-system-back';
import { speakHeadline } from '@/lib/history/wording';
import type { CheckId } from '@/lib/model/check';
import type { Scan } from '@/lib/model/scan';
import type { Entry, ListId } from '@/lib/report/lists';
import { buildReport } from '@/lib/report/report';
import { noticesOf } from '@/lib/scan/notices';
import { concludeScan } from '@/lib/scan/transitions';

export function Result({ scan, onLeave }: { scan: Scan; onLeave(): void }) {
  const { runner, currentScan } = useApp();
  const { saving, unwritten } = useStore(currentScan.store);
  const scroll = useRef<ScrollView>(null);
  const [asking, setAsking] = useState(false);
  const [retesting, setRetesting] = useState(false);

  const report = buildReport(concludeScan(scan));
  const canChangeAnswers = scan.status === 'in_progress' && !saving;
  const saved = scan.status !== 'in_progress' && unwritten === null;
  const denial = noticesOf(scan).find(({ interruption }) => interruption === 'permission_denied');
  // A fresh denial has a notice, and that has the link.
  const linkedCheck = denial?.fresh && canChangeAnswers ? undefined : denial?.checkIds[0];

  function done() {
    // A retest that is starting needs this screen to arrive on.
    if (retesting) return;
    if (saved) onLeave();
    else setAsking(true);
  }

  // Compare can lie over this screen, and Back is then its own.
  useSystemBack(done, useIsFocused());
  useAnnouncement(saved ? 'Saved to History' : `Result. ${speakHeadline(report.headline)}`);

  const open = ({ id, checkIds }: Entry, list: ListId) =>
    list === 'untested' ? runner.tryAgain(checkIds) : runner.goTo(id);

  async function retest(checkIds: CheckId[]) {
    setRetesting(true);
    await runner.start(checkIds, scan.id);
    setRetesting(false);
  }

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
        <HoldAfterMove>
          <Button
            label={saved ? 'Saved to History' : 'Save'}
            icon={saved ? 'check-bold' : undefined}
            disabled={saved}
            busy={saving}
            onPress={save}
          />
          <ExportButtons report={report} />
        </HoldAfterMove>
      }
    >
      <UnwrittenBanner />
      <ReportBody
        report={report}
        onOpen={canChangeAnswers ? open : undefined}
        underScore={
          <>
            {canChangeAnswers && <Notices scan={scan} fresh />}
            {scan.retestOf !== null && (
              <CompareOffer
                scanIds={[scan.retestOf, scan.id]}
                save={saved ? undefined : save}
                busy={saving}
              />
            )}
          </>
        }
        besideUntested={
          canChangeAnswers && <TestButton checkIds={report.toTest} onPress={runner.tryAgain} />
        }
        underEntry={({ checkIds }) =>
          linkedCheck !== undefined &&
          checkIds.includes(linkedCheck) && <SettingsLink destination="appSettings" />
        }
        underLists={
          saved && <RetestButton checkIds={report.toRetest} busy={retesting} onPress={retest} />
        }
      />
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
            discardAction(onLeave),
            { label: 'Cancel', kind: 'link', onPress: () => setAsking(false) },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  done: { marginRight: -space.sm },
});
