import { CameraView, type CameraViewProps } from 'expo-camera';
import { createRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { isRefusal, type Reply } from '../phone';
import type { Sessions } from '../sessions';
import { session } from './session';

export interface FoundCamera {
  /** What iOS calls the lens. Android cannot be asked for one. */
  name?: string;
  hasFlash: boolean;
  hasTorch: boolean;
}

export type FindCamera = (options: Sessions['camera']['options']) => Reply<FoundCamera>;

interface Shown {
  id: number;
  props: CameraViewProps & { ref: RefObject<CameraView | null> };
}

const useShown = create<{ shown: Shown | null }>(() => ({ shown: null }));
let lastId = 0;

export function Viewfinder() {
  const { shown } = useShown();
  // A new view for each session: a reused one keeps its last camera if the next will not open.
  return shown && <CameraView key={shown.id} style={StyleSheet.absoluteFill} {...shown.props} />;
}

/**
 * expo-camera says "ready" with no camera, and shows the main lens in place of one that it cannot
 * find. So the camera is first looked up in the system's own list.
 */
export const cameraSession = (find: FindCamera) =>
  session<'camera'>(async ({ options, emit, fail, isHeld, onRelease }) => {
    const camera = await find(options);
    if (isRefusal(camera)) return camera;
    if (options.torch && !camera.hasTorch) return 'unsupported';

    const id = ++lastId;
    const view = createRef<CameraView>();
    let state: 'opening' | 'ready' | 'failed' = 'opening';

    const giveUp = (error: unknown) => {
      state = 'failed';
      fail(error);
    };

    const confirm = async () => {
      if (camera.name !== undefined) {
        const lenses = (await view.current?.getAvailableLensesAsync()) ?? [];
        const matches = lenses.filter((lens) => lens === camera.name);
        if (matches.length !== 1) throw new Error('That lens could not be picked.');
      }
      if (state !== 'opening' || !isHeld()) return;
      state = 'ready';
      // iOS puts out a torch that was lit before the camera started.
      useShown.setState({ shown: { id, props: { ...props, enableTorch: options.torch } } });
      emit('ready');
    };

    const props: Shown['props'] = {
      ref: view,
      facing: options.lens === 'front' ? 'front' : 'back',
      selectedLens: camera.name,
      flash: camera.hasFlash && !options.torch ? 'on' : 'off',
      // The sensor's whole frame. Android would crop to fill the view; iOS gives 4:3 unasked.
      ratio: '4:3',
      // The screen's own blink could be taken for the flash.
      animateShutter: false,
      onCameraReady: () => confirm().catch(giveUp),
      onMountError: ({ message }) => giveUp(new Error(message)),
    };

    onRelease(() => useShown.setState((now) => (now.shown?.id === id ? { shown: null } : now)));
    // Android puts off an unmount while the app is paused, which would leave camera and torch on.
    // This fails only if the native view is not there, and then it holds nothing.
    onRelease(() => view.current?.pausePreview().catch(() => {}));
    useShown.setState({ shown: { id, props } });

    return {
      async fireFlash() {
        if (state !== 'ready' || !isHeld() || !view.current) {
          throw new Error('The camera is not open.');
        }
        if (!camera.hasFlash) throw new Error('The camera reports no flash.');
        // Only a picture reference stays out of the cache, and only without `skipProcessing`.
        const picture = await view.current.takePictureAsync({
          pictureRef: true,
          shutterSound: false,
        });
        picture.release();
      },
    };
  });
