export const AUDIO_TROUBLES = {};
