import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DOES_NOT_HAVE_IT } from '@/constants/wording';
import { useApp } from '@/contexts/app-context';
import type { CheckDef } from '@/data/checks/check-def';
import { useChoices } from '@/hooks/use-choices';
import { useRoom } from '@/hooks/use-room';
import type { CheckRecord } from '@/lib/model/record';
import { flawsAgainstPass } from '@/lib/runner/choices';
import type { Scene } from '@/lib/trials/scene';

import { Instructions } from './check-heading';
import { LiveCard } from './live-card';
import { NextStepDetail } from './next-step';

/** These surfaces are no illustration, so large text must not push them out of sight. */
const TASKS: unknown[] = ['touchPad', 'viewfinder', 'edges'] satisfies Scene['surface'][];

export function CheckBody({ check, record }: { check: CheckDef; record: CheckRecord }) {
  const { runner } = useApp();
  const step = useStore(runner.step);
  const choices = useChoices(record);
  const isTask = useStore(runner.scene, (scene) => TASKS.includes(scene?.surface));
  const surfaceFirst = useRoom().cramped && isTask && step.name === 'running';

  const blocked = step.name === 'setup' || step.name === 'missing';
  // Where its parts are listed, each has this answer of its own.
  const canDisown = choices.unavailable && (blocked || !check.parts);
  const isHindered = step.name === 'setup' || (step.name === 'running' && step.finding.hindrance);
  const mayNeedToSkip = isHindered || (check.kind === 'manual' && step.name !== 'review');
  const flawIsShown = step.name === 'missing' || (step.name === 'running' && step.finding.flaw);
  const earlier = flawIsShown ? [] : flawsAgainstPass(record);

  const disown = canDisown && (
    <Button
      slim
      kind="quiet"
      label={DOES_NOT_HAVE_IT}
      onPress={() => runner.answer(check.id, 'unavailable')}
    />
  );
  const words = (
    <>
      <Instructions check={check} />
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
    </>
  );

  return (
    <>
      {!surfaceFirst && words}
      {blocked && disown}
      <LiveCard check={check} record={record} blocked={blocked} />
      {surfaceFirst && words}
      {!blocked && disown}
      {check.skipHint !== undefined && mayNeedToSkip && (
        <Text variant="small" tone="muted" centred>
          {`${check.skipHint}\nSkipping never lowers the score.`}
        </Text>
      )}
    </>
  );
}
