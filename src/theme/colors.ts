export const ACCENT_NAMES = ['cinnabar', 'leather', 'jade', 'indigo', 'plum'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];
export type ColorScheme = 'light' | 'dark';

const BASE_COLORS = {
  light: {
    background: '#f5f2ec',
    surface: '#fffdf9',
    surfaceVariant: '#ede8dc',
    surfaceRaised: '#fffdf9',
    text: '#2c2416',
    textSecondary: '#6b5e4b',
    outline: '#ddd8ce',
    outlineStrong: '#8f826d',
    onAccent: '#fff8ee',
    success: '#2f5d43',
    successContainer: '#d9e6d8',
    error: '#b3261e',
    errorContainer: '#f7dedb',
    inverseSurface: '#322b20',
    onInverseSurface: '#f5e9d6',
    scrim: '#00000066',
  },
  dark: {
    background: '#16130f',
    surface: '#211c16',
    surfaceVariant: '#2b251d',
    surfaceRaised: '#463d31',
    text: '#e9dfcd',
    textSecondary: '#ab9d88',
    outline: '#352e25',
    outlineStrong: '#7d705c',
    onAccent: '#2a120b',
    success: '#8fc4a0',
    successContainer: '#22382b',
    error: '#f2b8b5',
    errorContainer: '#4a211e',
    inverseSurface: '#e9dfcd',
    onInverseSurface: '#2c2416',
    scrim: '#000000a6',
  },
};

const ACCENT_COLORS: Record<AccentName, Record<ColorScheme, { accent: string; accentContainer: string }>> = {
  cinnabar: {
    light: { accent: '#9a3324', accentContainer: '#f1ddd3' },
    dark: { accent: '#e59a83', accentContainer: '#45291f' },
  },
  leather: {
    light: { accent: '#6b4e1f', accentContainer: '#efe3c2' },
    dark: { accent: '#c9a96e', accentContainer: '#3d3428' },
  },
  jade: {
    light: { accent: '#2f5d43', accentContainer: '#d9e6d8' },
    dark: { accent: '#8fc4a0', accentContainer: '#22382b' },
  },
  indigo: {
    light: { accent: '#34508a', accentContainer: '#dbe1ee' },
    dark: { accent: '#a3b8e8', accentContainer: '#252f47' },
  },
  plum: {
    light: { accent: '#6d3f73', accentContainer: '#e9dbe8' },
    dark: { accent: '#d2a6d6', accentContainer: '#3b283d' },
  },
};

/** Colors of the classic-tinted cards and badges, which are dark in both schemes. */
const HERO_COLORS = { onHero: '#f8efdd', onHeroSecondary: '#e2d9c6', heroOverlay: '#ffffff1f' };

export function createColors(scheme: ColorScheme, accentName: AccentName) {
  return { ...BASE_COLORS[scheme], ...ACCENT_COLORS[accentName][scheme], ...HERO_COLORS };
}

export type Colors = ReturnType<typeof createColors>;
export type ColorRole = keyof Colors;

/** Gradient stops of each classic. The first stop is its badge color. */
export const CLASSIC_GRADIENTS = {
  shijing: ['#3d5a48', '#2f4738', '#233429'],
  shujing: ['#6b4e1f', '#563f1b', '#3f2f17'],
  liji: ['#8c3a2b', '#712f24', '#53241c'],
  zhouyi: ['#3a4654', '#2e3743', '#212831'],
  zuo: ['#5a4660', '#48384d', '#342938'],
} as const;

export const BAMBOO_COLORS = { slip: '#e6d2a6', slipShaded: '#dcc591', ink: '#2c2416' };
