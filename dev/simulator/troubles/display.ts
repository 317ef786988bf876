export const DISPLAY_TROUBLES = {};
