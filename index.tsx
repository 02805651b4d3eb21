import { registerRootComponent } from 'expo';

import { App } from '@/src/App';
import { createDeviceServices } from '@/src/services/device';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
