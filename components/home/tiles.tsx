import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useStacked } from '@/hooks/use-stacked';
import { MEASURES } from '@/lib/model/measures';

import { Tile } from './tile';
import {
  describeBattery,
  describeMemory,
  describeStorage,
  describeTemperature,
  describeThermalState,
} from './tile-content';

export function Tiles() {
  const { phone } = useApp();
  const pair = useStacked() ? styles.column : styles.row;

  return (
    <View style={styles.column}>
      <View style={pair}>
        <Tile label="Battery" icon="battery-high" reads="battery" describe={describeBattery} />
        {phone.identity.platform === 'ios' ? (
          <Tile
            label={MEASURES.thermalLevel.label}
            icon="thermometer"
            reads="thermal"
            describe={describeThermalState}
          />
        ) : (
          <Tile
            label="Battery temp"
            icon="thermometer"
            reads="battery"
            describe={describeTemperature}
          />
        )}
      </View>
      <View style={pair}>
        <Tile label="Free storage" icon="harddisk" reads="storage" describe={describeStorage} />
        <Tile label="Free memory" icon="memory" reads="memory" describe={describeMemory} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
});
