export const DETECTION_TROUBLES = {};
