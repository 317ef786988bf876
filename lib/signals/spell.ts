/** Makes a function that answers how long it has been given the same value. */
export function timeSpells() {
  let spell: { value: unknown; since: number } | undefined;
  return (value: unknown, at: number) => {
    if (!spell || spell.value !== value) spell = { value, since: at };
    return at - spell.since;
  };
}
