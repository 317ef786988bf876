/** Counts code points, so that an emoji is not two characters. */
export const lengthOf = (text: string) => [...text].length;

/** A blank label or note is none at all. */
export const blankToNull = (text: string) => text.trim() || null;

export const fitsLimit = (text: string, limit: number) => lengthOf(text.trim()) <= limit;
