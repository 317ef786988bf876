import { NativeModules } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import { probeLinked } from './linked';
import { session } from './session';

export const bluetoothLinked = Boolean(NativeModules.BlePlx);

/** Creates no manager, which on iOS would prompt. */
export const probeBluetoothModule = probeLinked(bluetoothLinked);

export const isSettled = (state: State) => state !== State.Unknown && state !== State.Resetting;

export const openBluetooth = session<'bluetooth'>(async (scope) => {
  if (!bluetoothLinked) return 'unsupported';
  const { emit, fail, isHeld, keep, onRelease } = scope;

  const manager = new BleManager();
  // Destroying the manager also ends its scan.
  onRelease(() => manager.destroy());

  const first = await manager.state();
  if (first === State.Unsupported) return 'unsupported';
  if (first === State.Unauthorized) return 'denied';

  let wasOn: boolean | undefined;
  async function follow(state: State) {
    if (state === State.Unauthorized) throw new Error('Bluetooth access was refused.');
    const on = state === State.PoweredOn;
    if (!isSettled(state) || on === wasOn) return;
    const wasScanning = wasOn;
    wasOn = on;
    emit({ type: 'radio', on });

    if (!isHeld()) return;
    if (wasScanning) await manager.stopDeviceScan();
    if (!on) return;
    await manager.startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
      if (device) emit({ type: 'device', key: device.id });
      // A radio going off is reported as a state, and is no error.
      if (error && error.errorCode !== BleErrorCode.BluetoothPoweredOff) fail(error);
    });
  }

  keep(manager.onStateChange((state) => follow(state).catch(fail)));
  await follow(await manager.state());
});
