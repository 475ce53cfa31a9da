import { BAMBOO_COLORS } from './colors';

/** Colors of the exported cards, which look the same in every theme. */
export const CARD_COLORS = {
  paper: '#f6eee0',
  copybookPaper: '#fffefb',
  ink: BAMBOO_COLORS.ink,
  inkSecondary: '#5c4f3a',
  cinnabar: '#9a3324',
  onCinnabar: '#fff8ee',
  gridLine: '#dfb0a3',
  slipGap: '#5c4526',
};
