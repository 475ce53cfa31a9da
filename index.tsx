import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createExpoServices } from '@/services/device/create-expo-services';
import { onDeviceModel } from '@/services/device/on-device-model';
import { createDeviceSystem } from '@/services/device/system';
import type { Services } from '@/services/services';

const services: Services = { ...createExpoServices(), system: createDeviceSystem(), onDeviceModel };

registerRootComponent(() => <App services={services} />);
