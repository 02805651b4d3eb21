import { registerRootComponent } from 'expo';

import { App } from '@/src/App';
import { createDeviceServices } from '@/src/services/device';
import { NativeDateTimePicker } from '@/src/shared/forms/NativeDateTimePicker';

const services = { ...createDeviceServices(), DateTimePicker: NativeDateTimePicker };

registerRootComponent(() => <App services={services} />);
