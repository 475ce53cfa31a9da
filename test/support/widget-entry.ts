import {
  createListLayouts,
  createProgressLayouts,
  createQuotationLayouts,
} from '@/features/system-surfaces/widgets/widget-layouts';
import { createClassicPalettes } from '@/theme/widget-colors';

const ROW = { title: '關雎', detail: '關關雎鳩，在河之洲。', url: 'weibian://passage/shijing-001' };

/** One of each kind of layout: with columns, with links and with a progress bar. */
export const SAMPLE_LAYOUTS = {
  quotation: createQuotationLayouts({
    heading: 'Frost’s Descent',
    line: '蒹葭蒼蒼，白露為霜。',
    translation: 'The reeds are green',
    title: '蒹葭 · The Reeds',
    source: 'Book of Songs',
    citation: '詩經 · 蒹葭',
  }),
  list: createListLayouts('Favorites', ROW, [ROW]),
  progress: createProgressLayouts({
    heading: 'Progress',
    streak: '3-day streak',
    review: 'None',
    mastery: '1 studied',
    progress: 0.4,
    dueRows: [ROW],
  }),
};

export function createWidgetEntry(changes = {}) {
  return {
    date: '2027-01-11',
    url: 'weibian://passage/shijing-129',
    accessibilityLabel: 'The Reeds',
    palettes: createClassicPalettes('shijing'),
    layouts: SAMPLE_LAYOUTS.quotation,
    lockScreen: { title: '詩經 · 蒹葭', detail: '蒹葭蒼蒼，白露為霜。', badge: '蒹葭' },
    ...changes,
  };
}
