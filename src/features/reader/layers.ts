import type { Settings } from '@/user-data/settings';

export type Layers = Pick<Settings, 'showClassical' | 'showVernacular' | 'showEnglish'>;
export type ReadingMode = 'bilingual' | 'chinese' | 'english';

/** A reading mode is a preset of the three layers, so the mode and the toggles cannot disagree. */
export const MODE_LAYERS: Record<ReadingMode, Layers> = {
  bilingual: { showClassical: true, showVernacular: true, showEnglish: true },
  chinese: { showClassical: true, showVernacular: true, showEnglish: false },
  english: { showClassical: false, showVernacular: false, showEnglish: true },
};

export function getReadingMode({ showClassical, showVernacular, showEnglish }: Layers): ReadingMode {
  if (!showEnglish) return 'chinese';
  return showClassical || showVernacular ? 'bilingual' : 'english';
}

export function hasVisibleLayer(layers: Layers): boolean {
  return layers.showClassical || layers.showVernacular || layers.showEnglish;
}
