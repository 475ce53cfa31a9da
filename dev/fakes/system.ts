import type { SystemServices } from '@/services/system';

export function createFakeSystem(_faults: string[] = []): SystemServices {
  return {};
}
