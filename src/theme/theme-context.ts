import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { createColors, type Colors, type ColorScheme } from './colors';
import type { TextScales } from './typography';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  textScales: TextScales;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: createColors('light', 'cinnabar'),
  textScales: { reading: 1, interface: 1 },
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that creates the style sheet once for each set of colors. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(createStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
