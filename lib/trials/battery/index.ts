import { readCharge, readTemperature, readVoltage } from './battery';
import { detectChargers } from './chargers';
import { connectComputer } from './computer';
import { readCard, readMemory, readThermalState, tryStorage } from './system';

export const BATTERY_TRIALS = {
  charge: () => readCharge,
  temperature: () => readTemperature,
  voltage: () => readVoltage,
  computer: connectComputer,
  chargers: () => detectChargers,
  memory: () => readMemory,
  storage: () => tryStorage,
  card: () => readCard,
  thermal: () => readThermalState,
};
