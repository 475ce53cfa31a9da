import { requireNativeModule, type NativeModule } from 'expo';

import type { SearchItem } from '../system';

/** The local module in modules/system-surfaces. Only `takePendingUrl` exists on both platforms. */
declare class SystemSurfacesModule extends NativeModule<{ onPendingUrl(): void }> {
  takePendingUrl(): string | null;
  /** iOS. */
  areLiveActivitiesEnabled(): boolean;
  /** iOS. */
  setSearchItems(items: SearchItem[]): Promise<void>;
  /** Android. */
  setLauncherAlias(selectedAlias: string, otherAliases: string[]): Promise<void>;
}

export const systemModule = requireNativeModule<SystemSurfacesModule>('SystemSurfaces');
