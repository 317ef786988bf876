import type { ComponentType } from 'react';

import type { Destination, Identity, Permission } from '@/lib/model/hardware';

import type { Probes } from './facts';
import type { Readings } from './readings';
import type { Hold, SessionListener, SessionName, Sessions } from './sessions';

export type Refusal = 'unsupported' | 'denied';
/** A software error rejects instead. */
export type Reply<Value> = Promise<Value | Refusal>;

export const isRefusal = (answer: unknown): answer is Refusal =>
  answer === 'unsupported' || answer === 'denied';

export type Opener<Name extends SessionName> = (
  options: Sessions[Name]['options'],
  listener: SessionListener<Name>,
) => Reply<Hold<Name>>;

/** Everything that the app asks of the hardware. */
export interface Phone {
  identity: Identity;
  probes: Probes;
  read: { [Name in keyof Readings]: () => Reply<Readings[Name]> };
  open: { [Name in SessionName]: Opener<Name> };
  /** The only call that may show a permission dialog. */
  request(permission: Permission): Reply<'granted'>;
  visit(destination: Destination): Promise<void>;
  /** Fills its parent with the picture of the open camera session, if there is one. */
  Viewfinder: ComponentType;
}
