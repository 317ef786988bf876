export const DISPLAY_TROUBLES = {
  deadBand: 'Dead band across the grid',
  deadPatch: 'Dead patch in mid-screen',
  ghostTouches: 'Ghost touches',
  dust: 'Dust in the camera',
};
