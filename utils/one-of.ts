import * as v from '@badrap/valita';

export const oneOf = <const Word extends string>(words: readonly Word[]) =>
  v.union(...words.map((word) => v.literal(word))) as v.Type<Word>;
