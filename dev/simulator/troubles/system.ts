export const SYSTEM_TROUBLES = {};
