import { isRefusal, type Opener, type Refusal } from '../phone';
import type { Hold, SessionName, Sessions } from '../sessions';

type Undo = () => unknown;

/** What a session's set-up works with. `emit` and `fail` do nothing once it is released. */
export interface Scope<Name extends SessionName> {
  options: Sessions[Name]['options'];
  emit(event: Sessions[Name]['event']): void;
  fail(error: unknown): void;
  isHeld(): boolean;
  onRelease(undo: Undo): void;
  /** Removes the subscription on release. */
  keep(subscription: { remove(): void }): void;
}

type SetUp<Name extends SessionName> = (
  scope: Scope<Name>,
) => Promise<Sessions[Name]['controls'] | Refusal>;

/** Newest first. A step that throws stops none of the others. */
async function undoAll(steps: Undo[]): Promise<void> {
  const step = steps.pop();
  if (!step) return;
  try {
    await step();
  } finally {
    await undoAll(steps);
  }
}

/** Makes an opener whose set-up is also undone when it throws or refuses part-way. */
export function session<Name extends SessionName>(setUp: SetUp<Name>): Opener<Name> {
  return async (options, listener) => {
    const steps: Undo[] = [];
    let held = true;
    let releasing: Promise<void> | undefined;
    const release = () => {
      held = false;
      return (releasing ??= undoAll(steps));
    };

    const answer = await setUp({
      options,
      emit: (event) => held && listener.onEvent(event),
      fail: (error) => held && listener.onError(error),
      isHeld: () => held,
      onRelease: (undo) => steps.push(undo),
      keep: (subscription) => steps.push(() => subscription.remove()),
    }).catch(async (error: unknown) => {
      await release();
      throw error;
    });

    if (!isRefusal(answer)) return Object.assign({ release }, answer) as Hold<Name>;
    await release();
    return answer;
  };
}
