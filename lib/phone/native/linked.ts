import type { Linked } from '../facts';

/** Wraps calls to a native module so that they answer "unsupported" in a build without it. */
export const through =
  <Module>(module: Module | null) =>
  <Value>(call: (module: Module) => Promise<Value>) =>
  async (): Promise<Value | 'unsupported'> =>
    module ? call(module) : 'unsupported';

export const probeLinked = (module: unknown) =>
  through(module)(async (): Promise<Linked> => ({ linked: true }));
