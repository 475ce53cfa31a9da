import { registerRootComponent } from 'expo';

import { createExpoServices } from '@/services/device/create-expo-services';

import { DevApp } from './DevApp';
import { createFakeOnDeviceModel } from './fakes/on-device-model';
import { createFakeSystem } from './fakes/system';

// Expo Go lacks the native modules of the system surfaces and of the on-device model.
const services = {
  ...createExpoServices(),
  system: createFakeSystem(),
  onDeviceModel: createFakeOnDeviceModel(),
};

registerRootComponent(() => <DevApp services={services} />);
