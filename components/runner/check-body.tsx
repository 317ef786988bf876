import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DOES_NOT_HAVE_IT } from '@/constants/wording';
import { useApp } from '@/contexts/app-context';
import type { CheckDef } from '@/data/checks/check-def';
import { useChoices } from '@/hooks/use-choices';
import type { CheckRecord } from '@/lib/model/record';
import { flawsAgainstPass } from '@/lib/runner/choices';

import { LiveCard } from './live-card';
import { NextStepDetail } from './next-step';

export function CheckBody({ check, record }: { check: CheckDef; record: CheckRecord }) {
  const { runner } = useApp();
  const step = useStore(runner.step);
  const choices = useChoices(record);

  const mayNeedToSkip =
    step.name !== 'review' && step.name !== 'missing' && (check.kind === 'manual' || !choices.pass);
  const flawIsShown = step.name === 'missing' || (step.name === 'running' && step.finding.flaw);
  const earlier = flawIsShown ? [] : flawsAgainstPass(record);

  return (
    <>
      <NextStepDetail record={record} />
      {earlier.length > 0 && (
        <Banner
          testID="earlier-flaw"
          icon="alert"
          tone="warning"
          title="Seen earlier"
          detail={earlier.map(({ seen }) => seen).join('\n')}
        />
      )}
      <LiveCard
        check={check}
        record={record}
        blocked={step.name === 'setup' || step.name === 'missing'}
      />
      {choices.unavailable && (
        <Button
          slim
          kind="quiet"
          label={DOES_NOT_HAVE_IT}
          onPress={() => runner.answer(check.id, 'unavailable')}
        />
      )}
      {check.skipHint !== undefined && mayNeedToSkip && (
        <Text variant="small" tone="muted" centred>
          {`${check.skipHint}\nSkipping never lowers the score.`}
        </Text>
      )}
    </>
  );
}
