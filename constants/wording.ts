export const DISCLAIMER =
  'Results reflect what the phone reported and the user observed. This is not a professional certification.';

export const NOT_REPORTED = 'Not reported';
export const NOT_ENOUGH_TESTS = 'Not enough tests';
export const DOES_NOT_HAVE_IT = 'This phone doesn’t have it';
