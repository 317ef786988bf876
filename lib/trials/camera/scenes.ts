export interface CameraScenes {
  viewfinder: { caption?: string };
  lenses: { tried: boolean[] };
}
