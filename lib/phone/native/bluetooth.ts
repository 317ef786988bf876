import pTimeout from 'p-timeout';
import { NativeModules } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import type { Refusal } from '../phone';
import { probeLinked } from './linked';
import { session } from './session';

export const bluetoothLinked = Boolean(NativeModules.BlePlx);

/** Creates no manager, which on iOS would prompt. */
export const probeBluetoothModule = probeLinked(bluetoothLinked);

/** On iOS a new manager's state is unknown for a moment, even with a dead radio. */
const SETTLING = { milliseconds: 3_000, fallback: () => State.Unknown };

const REFUSALS: Partial<Record<State, Refusal>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
};

const isSettled = (state: State) => state !== State.Unknown && state !== State.Resetting;

/** Listens until the manager is destroyed. */
export const settledState = (manager: BleManager) =>
  new Promise<State>((resolve, reject) => {
    const settle = (state: State) => isSettled(state) && resolve(state);
    manager.onStateChange(settle);
    manager.state().then(settle, reject);
  });

export const openBluetooth = session<'bluetooth'>(async (scope) => {
  if (!bluetoothLinked) return 'unsupported';
  const { emit, fail, isHeld, keep, onRelease } = scope;

  const manager = new BleManager();
  // Destroying the manager also ends its scan.
  onRelease(() => manager.destroy());

  const refusal = REFUSALS[await pTimeout(settledState(manager), SETTLING)];
  if (refusal) return refusal;

  let wasOn: boolean | undefined;
  async function follow(state: State) {
    if (REFUSALS[state]) return fail(REFUSALS[state]);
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
