import type { PlatformSurfaces } from '../system';

/** Implemented in system-platform.ios.ts and system-platform.android.ts. */
export function createPlatformSurfaces(): PlatformSurfaces;
