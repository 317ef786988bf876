import { labelFor } from '@/data/destinations';
import type { Flaw } from '@/lib/model/flaw';
import type { Destination } from '@/lib/model/hardware';

import type { Action, Finding, Rig } from './trial';

type Extras = Pick<Finding, 'actions' | 'again' | 'part' | 'flaw' | 'hindrance'>;

const finding =
  (stance: Finding['stance']) =>
  (title: string, detail?: string, extras?: Extras): Finding => ({
    stance,
    title,
    detail,
    ...extras,
  });

export const waiting = finding('waiting');

/** Something is amiss. It counts against the part only with a `flaw`. */
export const doubtful = finding('doubt');

export const failing = (
  title: string,
  detail: string,
  flaw: Flaw & { kind: 'over_limit' | 'failure' },
) => finding('fail')(title, detail, { flaw });

/** The phone has done its share, and the user answers the question. */
export const asking = finding('judge');

export const passing = (grounds: string, extras?: Extras) =>
  finding('pass')('Looks good', `${grounds} Confirm\u00A0below.`, extras);

export const linkTo = (rig: Rig, destination: Destination): { actions: Action[] } => ({
  actions: [{ label: labelFor(destination, rig.platform), onPress: () => rig.visit(destination) }],
});
