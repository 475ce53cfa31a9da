import { useSetting } from '@/user-data/settings-store';

import { hasVisibleLayer, type Layers } from './layers';

/** Returns the layers to show. A merge of two devices' settings can switch all three off; the text then shows. */
export function useLayers(): Layers {
  const layers = {
    showClassical: useSetting('showClassical'),
    showVernacular: useSetting('showVernacular'),
    showEnglish: useSetting('showEnglish'),
  };
  return hasVisibleLayer(layers) ? layers : { ...layers, showClassical: true };
}
