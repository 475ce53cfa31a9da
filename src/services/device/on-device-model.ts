import type { OnDeviceModel } from '../on-device-model';

/** Android's on-device models come through ML Kit, which reports usage, so the app offers none. */
export const onDeviceModel: OnDeviceModel = {
  isAvailable: () => false,
  generateText: () => Promise.reject(new Error('generateText called while isAvailable() is false')),
};
