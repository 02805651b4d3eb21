import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/src/App';
import type { Services } from '@/src/services';
import { createDeviceServices } from '@/src/services/device';

import { fakeBillingService } from './billing/billing-service';
import { PaymentSheet } from './billing/PaymentSheet';
import { browserServices } from './browser/services';
import { DemoLogins } from './DemoLogins';
import { createFakeVoiceClient } from './voice-client';

const services: Services = {
  ...(Platform.OS === 'web' ? browserServices : createDeviceServices()),
  voiceClient: createFakeVoiceClient(),
  billing: fakeBillingService,
  SignInAccessory: DemoLogins,
};

registerRootComponent(() => (
  <App services={services}>
    <PaymentSheet />
  </App>
));
