import type { Settings } from '@/user-data/settings';

export const PREVIEW_OPTIONS_KEY = 'weibian-preview';

/** States of the browser preview, stored as JSON in localStorage under `PREVIEW_OPTIONS_KEY`. */
export interface PreviewOptions {
  /** The ISO time at which the clock starts. */
  now?: string;
  /** Fills an empty user database. */
  seed?: 'typical' | 'large';
  /** Settings to store before the first launch. */
  settings?: Partial<Settings>;
  isDesktop?: boolean;
  model?: 'unavailable' | 'slow' | 'failing';
  /** How corpus queries behave after launch. */
  corpus?: 'pending' | 'failing';
  /** Further states, read by the stand-ins that define them. */
  faults?: string[];
}

export function readPreviewOptions(): PreviewOptions {
  return JSON.parse(localStorage.getItem(PREVIEW_OPTIONS_KEY) ?? '{}') as PreviewOptions;
}
