import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/services/required-context';

import type { SyncEngine, SyncState } from './sync-engine';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncState(): SyncState {
  return useStore(useRequiredContext(SyncContext, 'SyncContext').state);
}
