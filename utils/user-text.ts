/** Counts code points, so that an emoji is not two characters. */
export const lengthOf = (text: string) => [...text].length;

/** A blank label or note is none at all. */
export const blankToNull = (text: string) => text.trim() || null;

export const fitsLimit = (text: string, limit: number) => lengthOf(text.trim()) <= limit;

const ACCENT = '[\u0300-\u036F\u0483-\u0489\u1AB0-\u1AFF\u1DC0-\u1DFF\u20D0-\u20FF\uFE20-\uFE2F]';
/** No language puts more than three of these on a letter. */
const STACKED_ACCENTS = new RegExp(`(${ACCENT}{3})${ACCENT}+`, 'g');

/** For showing only: one paragraph, with no tower of accents. What was typed stays stored. */
export const flattenText = (text: string) =>
  text.replace(/[\s\u0085]+/g, ' ').replace(STACKED_ACCENTS, '$1');
