import type { Page } from 'playwright-core';

import type { AppOptions } from '../support/preview';

export interface SceneContext {
  page: Page;
  /** Translates an English interface string into the language being captured. */
  translate(englishMessage: string): string;
  /** Presses the control with this English name. */
  press(englishName: string, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
}

/** One screen, sheet or state to capture. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends AppOptions {
  name: string;
  /** Brings the screen into its state after launch. */
  prepare?(context: SceneContext): Promise<void>;
}
