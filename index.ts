import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { createApp } from '@/lib/create-app';
import { devicePhone } from '@/lib/phone/native/device-phone';
import { deviceExporter } from '@/lib/report/native/device-exporter';
import { createDeviceRepository } from '@/lib/storage/native/device-repository';
import { keepScansOutOfBackups } from '@/lib/system/native/backups';
import { createDeviceSystem } from '@/lib/system/native/device-system';

keepScansOutOfBackups().catch(console.error);

const app = createApp({
  phone: devicePhone,
  system: createDeviceSystem(),
  repository: createDeviceRepository(),
  exporter: deviceExporter,
});

registerRootComponent(() => createElement(Root, { app }));
