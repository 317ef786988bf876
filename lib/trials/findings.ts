import { labelFor } from '@/data/destinations';
import type { Destination } from '@/lib/phone/phone';
import type { Action, Finding, Rig } from '@/lib/runner/trial';

type Extras = Pick<Finding, 'actions' | 'again'>;

const finding =
  (stance: Finding['stance']) =>
  (title: string, detail?: string, extras?: Extras): Finding => ({
    stance,
    title,
    detail,
    ...extras,
  });

export const waiting = finding('waiting');
export const doubtful = finding('doubt');
export const failing = finding('fail');

/** The phone has done its share, and the user answers the question. */
export const asking = finding('judge');

export const passing = (grounds: string, extras?: Extras) =>
  finding('pass')('Looks good', `${grounds} Confirm\u00A0below.`, extras);

export const linkTo = (rig: Rig, destination: Destination): { actions: Action[] } => ({
  actions: [{ label: labelFor(destination, rig.platform), onPress: () => rig.visit(destination) }],
});
