import type { SystemServices } from '@/services/system';

export function createDeviceSystem(): SystemServices {
  return {};
}
