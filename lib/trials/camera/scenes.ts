export interface CameraScenes {
  viewfinder: object;
  lenses: { tried: boolean[] };
}
