import { useState } from 'react';
import { useStore } from 'zustand';

import { Chip, Group, Picker } from './controls';
import type { Simulator } from '../simulator/simulator';
import { type Trouble, TROUBLES } from '../simulator/troubles';

type Area = keyof typeof TROUBLES;
const AREAS = Object.fromEntries(Object.keys(TROUBLES).map((area) => [area, area]));

export function Troubles({ simulator: { world, set } }: { simulator: Simulator }) {
  const troubles = useStore(world, (state) => state.troubles);
  const [area, setArea] = useState<Area>('Sensors');

  return (
    <Group title="Particular troubles">
      <div className="pickers">
        <Picker<Area>
          label="Area"
          value={area}
          options={AREAS as Record<Area, string>}
          onPick={setArea}
        />
      </div>
      <div className="chips">
        {Object.entries<string>(TROUBLES[area]).map(([name, label]) => {
          const on = troubles[name as Trouble] === true;
          return (
            <Chip
              key={name}
              label={label}
              on={on}
              onPress={() => set({ troubles: { ...troubles, [name]: !on } })}
            />
          );
        })}
      </div>
    </Group>
  );
}
