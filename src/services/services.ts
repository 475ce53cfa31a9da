import { createContext } from 'react';

import type { AudioServices } from './audio';
import type { HandwritingRecognizer } from './handwriting-recognizer';
import type { OnDeviceModel } from './on-device-model';
import { useRequiredContext } from './required-context';
import type { SqlDatabase } from './sql-database';
import type { StorageServices } from './storage';
import type { SystemServices } from './system';

export interface Clock {
  now(): Date;
}

/** Small device-local flags, such as `tourDone`. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  /** True for the iOS app on a Mac, which hides tracing, handwriting and system surfaces. */
  isDesktop: boolean;
  clock: Clock;
  flagStore: FlagStore;
  createId(): string;
  openCorpusDatabase(): Promise<SqlDatabase>;
  storage: StorageServices;
  audio: AudioServices;
  system: SystemServices;
  handwritingRecognizer: HandwritingRecognizer;
  onDeviceModel: OnDeviceModel;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
