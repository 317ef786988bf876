import { Component } from 'react';

import { device, onAndroid } from './device';

/** expo-camera's native view, traps and all. */
export class NativeCamera extends Component<any> {
  lenses = () => device.facts.cameras.filter(({ position }) => position === this.props.facing);

  componentDidMount() {
    const { facing, selectedLens, onCameraReady, onMountError } = this.props;
    device.held.add('camera');
    this.componentDidUpdate();
    this.timer = setTimeout(() => {
      const { mountError } = device.camera;
      // iOS falls back to another lens in silence, and says "ready" whatever has happened.
      device.camera.showing = onAndroid
        ? facing
        : (this.lenses().find(({ name }) => name === selectedLens) ?? this.lenses()[0])?.name;
      if (mountError) onMountError({ nativeEvent: { message: mountError } });
      if (!mountError || !onAndroid) onCameraReady();
    }, 100);
  }

  componentDidUpdate() {
    device.camera.props = this.props;
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
    device.held.delete('camera');
  }

  pausePreview = async () => void (device.camera.paused = true);

  getAvailableLenses = async () => this.lenses().map(({ name }) => name);

  takePicture = async ({ pictureRef, skipProcessing }) => {
    device.camera.captures.push({ flash: this.props.flashMode });
    device.held.add(pictureRef && !skipProcessing ? 'picture in memory' : 'picture in a file');
    return { release: () => device.held.delete('picture in memory') };
  };

  takePictureRef = this.takePicture;

  render() {
    return null;
  }
}
