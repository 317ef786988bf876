import './panel.css';

import { useState } from 'react';
import { useStore } from 'zustand';

import { switchPhone } from '../address';
import { type PhoneName, PHONES } from '../phones';
import { Chip, Group, Picker } from './controls';
import { Troubles } from './troubles';
import type { Simulator } from '../simulator/simulator';

const SWITCHES = {
  wifi: 'Wi-Fi',
  bluetooth: 'Bluetooth',
  nfc: 'NFC',
  location: 'Location',
  sim: 'SIM',
  card: 'SD card',
  enrolled: 'Biometrics set up',
  diskFull: 'Disk full',
};
const HELP = { helpingHands: 'Plays its part', secondFinger: 'Second finger' };
const KEYS = { volumeUp: 'Volume +', volumeDown: 'Volume −', power: 'Power' };
const PERMISSIONS = {
  camera: 'Camera',
  microphone: 'Microphone',
  location: 'Location',
  bluetooth: 'Bluetooth',
  motion: 'Motion',
};
const BREAKABLE = {
  accelerometer: 'Accelerometer',
  gyroscope: 'Gyroscope',
  compass: 'Compass',
  proximity: 'Proximity',
  light: 'Ambient light',
  barometer: 'Barometer',
  microphone: 'Microphone',
  sound: 'Sound',
  camera: 'Camera',
  bluetooth: 'Bluetooth',
  location: 'GPS',
  nfc: 'NFC',
  buttons: 'Buttons',
  biometric: 'Biometrics',
};
const CONDITIONS = {
  healthy: 'Healthy',
  silent: 'Silent',
  frozen: 'Frozen',
  error: 'Driver error',
};
const PHONE_NAMES = Object.fromEntries(Object.keys(PHONES).map((name) => [name, name]));

const entriesOf = <Key extends string>(titles: Record<Key, string>) =>
  Object.entries(titles) as [Key, string][];

interface PanelProps {
  phoneName: PhoneName;
  simulator: Simulator;
  onBack(): void;
}

export function Panel({ phoneName, simulator, onBack }: PanelProps) {
  const world = useStore(simulator.world);
  const [part, setPart] = useState<keyof typeof BREAKABLE>('accelerometer');
  const { set } = simulator;

  const toggle = ([name, label]: [keyof typeof SWITCHES | keyof typeof HELP, string]) => (
    <Chip key={name} label={label} on={world[name]} onPress={() => set({ [name]: !world[name] })} />
  );

  return (
    <aside className="panel" aria-label="Simulated phone">
      <header>
        <h1>Simulated phone</h1>
        <p>{`${PHONES[phoneName].description}. No reading here is real.`}</p>
      </header>

      <div className="pickers">
        <Picker<string>
          label="Phone"
          value={phoneName}
          options={PHONE_NAMES}
          onPick={switchPhone}
        />
        <Picker<string>
          label="Text size"
          value={world.fontScale.toFixed(1)}
          options={{ '1.0': '100%', '1.3': '130%', '1.5': '150%', '2.0': '200%' }}
          onPick={(scale) => set({ fontScale: Number(scale) })}
        />
      </div>

      <Group title="In your hand">
        <div className="chips">
          <Chip label="Back" onPress={onBack} />
          {entriesOf(KEYS).map(([key, label]) => (
            <Chip key={key} label={label} onPress={() => simulator.pressKey(key)} />
          ))}
          <Chip
            label="Background"
            on={world.away !== null}
            onPress={() => set({ away: world.away ? null : 'home' })}
          />
          {entriesOf(HELP).map(toggle)}
        </div>
      </Group>

      <Group title="Switches and plugs">
        <div className="chips">{entriesOf(SWITCHES).map(toggle)}</div>
        <div className="pickers">
          <Picker
            label="Charger"
            value={world.charger}
            options={{ none: 'None', cable: 'Cable', pad: 'Wireless pad' }}
            onPick={(charger) => set({ charger })}
          />
          <Picker
            label="Headphones"
            value={world.headphones}
            options={{ none: 'None', wired: 'Wired', bluetooth: 'Bluetooth' }}
            onPick={(headphones) => set({ headphones })}
          />
        </div>
      </Group>

      <Group title="Permissions">
        <div className="pickers narrow">
          {entriesOf(PERMISSIONS).map(([permission, label]) => (
            <Picker
              key={permission}
              label={label}
              value={world.permissions[permission] ?? 'allow'}
              options={{ allow: 'Allow', ask: 'Ask', deny: 'Deny' }}
              onPick={(answer) =>
                set({ permissions: { ...world.permissions, [permission]: answer } })
              }
            />
          ))}
        </div>
      </Group>

      <Group title="Faults">
        <div className="pickers">
          <Picker label="Part" value={part} options={BREAKABLE} onPick={setPart} />
          <Picker
            label="Condition"
            value={world.faults[part] ?? 'healthy'}
            options={CONDITIONS}
            onPick={(fault) =>
              set({ faults: { ...world.faults, [part]: fault === 'healthy' ? undefined : fault } })
            }
          />
        </div>
      </Group>

      <Troubles simulator={simulator} />

      <p>{`Volume ${100 * world.volume}%. In use: ${world.held.join(', ') || 'nothing'}.`}</p>
    </aside>
  );
}
