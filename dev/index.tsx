import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/src/App';
import type { Services } from '@/src/services';
import { NativeDateTimePicker } from '@/src/shared/forms/NativeDateTimePicker';

import { fakeBillingService } from './billing/billing-service';
import { PaymentSheet } from './billing/PaymentSheet';
import { browserServices } from './browser/services';
import { DemoLogins } from './DemoLogins';
import { createFakeVoiceClient } from './voice-client';

/** Loaded on demand, because importing expo-notifications in a browser logs a warning. */
function loadDeviceServices(): Services {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const device: typeof import('@/src/services/device') = require('@/src/services/device');
  return { ...device.createDeviceServices(), DateTimePicker: NativeDateTimePicker };
}

const services: Services = {
  ...(Platform.OS === 'web' ? browserServices : loadDeviceServices()),
  voiceClient: createFakeVoiceClient(),
  billing: fakeBillingService,
  SignInAccessory: DemoLogins,
};

registerRootComponent(() => (
  <App services={services}>
    <PaymentSheet />
  </App>
));
