export const AUDIO_TROUBLES = {
  static: 'Microphone gives static',
  hum: 'Microphone hums',
  crackle: 'Microphone crackles',
  saysNothing: 'User says nothing',
};
