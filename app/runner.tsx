import { Fragment, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { UserText } from '@/components/report/user-text';
import { CheckBody } from '@/components/runner/check-body';
import { CheckHeading } from '@/components/runner/check-heading';
import { HoldAfterMove } from '@/components/runner/hold-after-move';
import { NextStep } from '@/components/runner/next-step';
import { NoteDialog } from '@/components/runner/note-dialog';
import { Notices } from '@/components/runner/notices';
import { OutcomeButtons } from '@/components/runner/outcome-buttons';
import { placeIn, RunnerHead } from '@/components/runner/runner-head';
import { UnwrittenBanner } from '@/components/runner/unwritten-banner';
import { Banner } from '@/components/ui/banner';
import { Dialog, discardAction } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { useApp } from '@/contexts/app-context';
import { checkById } from '@/data/checks';
import { useSystemBack } from '@/hooks/use-system-back';
import type { CheckId } from '@/lib/model/check';
import { recordOf, type Scan } from '@/lib/model/scan';

interface RunnerProps {
  scan: Scan;
  checkId: CheckId;
  onDiscard(): void;
}

export function Runner({ scan, checkId, onDiscard }: RunnerProps) {
  const { runner } = useApp();
  const scroll = useRef<ScrollView>(null);
  const [dialog, setDialog] = useState<'stop' | 'note' | null>(null);
  const closeDialog = () => setDialog(null);

  const check = checkById(checkId);
  const record = recordOf(scan, checkId);

  useSystemBack(() => setDialog('stop'));
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [checkId]);

  return (
    <Screen
      scrollRef={scroll}
      head={
        <RunnerHead
          scan={scan}
          checkId={checkId}
          onStop={() => setDialog('stop')}
          onNote={() => setDialog('note')}
        />
      }
      foot={
        <>
          <NextStep key={checkId} record={record} />
          <HoldAfterMove>
            <OutcomeButtons record={record} />
          </HoldAfterMove>
        </>
      }
    >
      <UnwrittenBanner />
      <Notices scan={scan} fresh />
      <Fragment key={checkId}>
        <CheckHeading check={check} place={placeIn(scan, checkId)} />
        <CheckBody check={check} record={record} />
      </Fragment>
      {record.note !== null && (
        <Banner icon="note-text-outline" tone="muted" title="Your note">
          <UserText variant="small" tone="muted">
            {record.note}
          </UserText>
        </Banner>
      )}
      <Notices scan={scan} fresh={false} />

      {dialog === 'note' && <NoteDialog record={record} onClose={closeDialog} />}
      {dialog === 'stop' && (
        <Dialog
          title="Stop scan?"
          message="Save what you have so far as a partial scan, or throw it away."
          onDismiss={closeDialog}
          actions={[
            { label: 'Save partial', onPress: runner.savePartial },
            discardAction(onDiscard),
            { label: 'Keep going', kind: 'link', onPress: closeDialog },
          ]}
        />
      )}
    </Screen>
  );
}
