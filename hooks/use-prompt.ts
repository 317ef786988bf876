import { useStore } from 'zustand';

import type { ButtonProps } from '@/components/ui/button';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { useApp } from '@/contexts/app-context';
import { useSettingsLink } from '@/hooks/use-settings-link';
import { canTry, type CheckRecord, isEvaluated } from '@/lib/model/record';
import { describeRecord, STATUSES } from '@/lib/report/check-line';
import { flawsAgainstPass } from '@/lib/runner/choices';
import { groundsIn, STARTING } from '@/lib/runner/step';
import type { Interruption } from '@/lib/scan/leave-check';
import type { Finding } from '@/lib/trials/trial';

import { useChoices } from './use-choices';

const LOOKS = {
  waiting: { icon: 'timer-sand', tone: 'muted' },
  doubt: { icon: 'alert', tone: 'warning' },
  error: { icon: 'alert', tone: 'warning' },
  judge: { icon: 'help-circle', tone: 'brand' },
  pass: { icon: 'check-circle', tone: 'pass' },
  fail: { icon: 'close-circle', tone: 'fail' },
} as const;

const PREFILLS = { pass: ' Pass is pre-filled.', fail: ' Fail is pre-filled.' };

const RERUNS: Record<Interruption, string> = {
  permission_denied: 'This time, permission was denied.',
  timeout: 'This time, no reading came.',
  unavailable: 'This time, the phone didn’t offer the part.',
};

/** Where the check stands, and what the user can do next. */
export interface Prompt {
  testID: string;
  message?: { icon: IconName; tone: Tone; title: string; detail?: string };
  spoken?: string;
  actions: ButtonProps[];
}

export function usePrompt(record: CheckRecord): Prompt {
  const { runner } = useApp();
  const step = useStore(runner.step);
  const choices = useChoices(record);
  const settings = useSettingsLink(
    (step.name === 'setup' && step.setup.destination) || 'appSettings',
  );

  const run = (label: string): ButtonProps => ({ label, onPress: runner.run });
  const keep =
    choices.keep && (step.name === 'review' || isEvaluated(record))
      ? [{ label: 'Keep', onPress: () => runner.answer(record.checkId, 'keep') }]
      : [];

  function promptFor({ stance, title, detail, again, actions = [] }: Finding): Prompt {
    const offered = actions.filter(({ part }) => !part || canTry(record.parts[part]));
    return {
      testID: `finding-${stance}`,
      message: { ...LOOKS[stance], title, detail },
      spoken:
        title === STARTING.title
          ? undefined
          : `${title}.${choices.prefilled ? PREFILLS[choices.prefilled] : ''}`,
      actions: [...offered, ...(again ? [run(again)] : []), ...keep],
    };
  }

  switch (step.name) {
    case 'idle': {
      const start: ButtonProps[] = step.startLabel
        ? [{ ...run(step.startLabel), kind: 'primary', icon: 'play' }]
        : [];
      return { testID: 'start-step', actions: [...start, ...keep] };
    }
    case 'setup': {
      const { title, remedy, ifStuck, destination } = step.setup;
      const link: ButtonProps[] = destination ? [{ ...settings.button, kind: 'primary' }] : [];
      return {
        testID: 'setup-step',
        message: {
          icon: 'toggle-switch-off-outline',
          tone: 'brand',
          title,
          detail: settings.failure ?? [remedy, ifStuck].filter(Boolean).join(' '),
        },
        spoken: title,
        actions: [...link, ...keep],
      };
    }
    case 'missing': {
      const title = step.retried ? 'Still not answering' : 'This part isn’t answering';
      const missing = promptFor({ stance: 'doubt', title, detail: step.reason, again: 'Retry' });
      return { ...missing, testID: 'missing-step' };
    }
    case 'review': {
      const { status, basis, readings } = describeRecord(record);
      const denied = (step.rerun ?? record.skipReason) === 'permission_denied';
      const facts = [basis, ...readings, step.rerun && RERUNS[step.rerun], settings.failure];
      return {
        testID: 'review',
        message: {
          ...STATUSES[status],
          title: `Recorded: ${STATUSES[status].title}`,
          detail: facts.filter(Boolean).join('\n'),
        },
        actions: [...(denied ? [settings.button] : []), run('Run again'), ...keep],
      };
    }
    case 'running': {
      const { finding } = step;
      const [flaw] = flawsAgainstPass(record);
      if (!flaw || !groundsIn(finding)) return promptFor(finding);
      // One part is good, and another's flaw still withholds Pass.
      return promptFor({
        ...finding,
        stance: 'doubt',
        title: 'A sign of a fault still stands',
        detail: flaw.advice,
        again: 'Run again',
      });
    }
  }
}
