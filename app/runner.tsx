import { Fragment, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { CheckBody, CheckHeading } from '@/components/runner/check-body';
import { Notices } from '@/components/runner/notices';
import { OutcomeButtons } from '@/components/runner/outcome-buttons';
import { placeIn, RunnerHead } from '@/components/runner/runner-head';
import { UnwrittenBanner } from '@/components/runner/unwritten-banner';
import { Banner } from '@/components/ui/banner';
import { Dialog } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { useApp } from '@/contexts/app-context';
import { checkById } from '@/data/checks';
import { useSystemBack } from '@/hooks/use-system-back';
import { noteOf } from '@/lib/runner/create-runner';
import type { CheckId } from '@/lib/scan/check';
import { resultOf, type Scan } from '@/lib/scan/scan';

interface RunnerProps {
  scan: Scan;
  checkId: CheckId;
  onNote(): void;
  onDiscard(): void;
}

export function Runner({ scan, checkId, onNote, onDiscard }: RunnerProps) {
  const { runner } = useApp();
  const drafts = useStore(runner.store, (state) => state.drafts);
  const scroll = useRef<ScrollView>(null);
  const [stopping, setStopping] = useState(false);

  const check = checkById(checkId);
  const note = noteOf(scan, drafts, checkId);
  const hasLooseNote = scan.plan.some((id) => drafts[id] && !resultOf(scan, id));

  useSystemBack(() => setStopping(true));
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
          onStop={() => setStopping(true)}
          onNote={onNote}
        />
      }
      foot={<OutcomeButtons check={check} earlier={resultOf(scan, checkId)} />}
    >
      <UnwrittenBanner />
      <Notices />
      <Fragment key={checkId}>
        <CheckHeading check={check} place={placeIn(scan, checkId)} />
        <CheckBody check={check} scan={scan} />
      </Fragment>
      {note !== null && (
        <Banner icon="note-text-outline" tone="muted" title="Your note" detail={note} />
      )}

      {stopping && (
        <Dialog
          title="Stop scan?"
          message={`Save what you have answered as a partial scan, or throw it away.${hasLooseNote ? ' A note on a check that has no answer yet is not saved.' : ''}`}
          onDismiss={() => setStopping(false)}
          actions={[
            { label: 'Save partial', onPress: () => runner.savePartial(scan) },
            {
              label: 'Discard',
              kind: 'quiet',
              icon: 'delete',
              iconTone: 'fail',
              onPress: onDiscard,
            },
            { label: 'Keep going', kind: 'link', onPress: () => setStopping(false) },
          ]}
        />
      )}
    </Screen>
  );
}
