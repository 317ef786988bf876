import { manufacturer, modelName, osVersion } from 'expo-device';

import type { Identity } from '@/lib/model/hardware';

const maker = (manufacturer ?? '').replace(/^./, (first) => first.toUpperCase());
const model = modelName ?? 'phone';

export const identity: Identity = {
  platform: 'android',
  // Many models are a bare code, such as "SM-A546B".
  model: model.toLowerCase().startsWith(maker.toLowerCase()) ? model : `${maker} ${model}`,
  // The library's `osName` can be a long build string.
  osVersion: `Android ${osVersion ?? ''}`.trim(),
};
