import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/services/required-context';

import type { RecitationEngine } from './recitation-engine';
import type { RecitationState } from './recitation-state';

export const RecitationContext = createContext<RecitationEngine | null>(null);

/** To follow playback while the screen is locked, subscribe to the engine's `store`. */
export function useRecitationEngine(): RecitationEngine {
  return useRequiredContext(RecitationContext, 'RecitationContext');
}

/** Re-renders only when the selected value changes. */
export function useRecitationState<Value>(selectValue: (state: RecitationState) => Value): Value {
  return useStore(useRecitationEngine().store, selectValue);
}
