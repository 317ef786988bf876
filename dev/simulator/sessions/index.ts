import type { Phone } from '@/lib/phone/phone';

import { audioSessions } from './audio';
import { cameraSessions } from './camera';
import { controlSessions } from './controls';
import { radioSessions } from './radios';
import type { Workbench } from './script';
import { sensorSessions } from './sensors';

export const simulateSessions = (workbench: Workbench): Phone['open'] => ({
  ...audioSessions(workbench),
  ...cameraSessions(workbench),
  ...controlSessions(workbench),
  ...radioSessions(workbench),
  ...sensorSessions(workbench),
});
