import { useTheme } from '@/theme/theme-context';

const BODY_FONT_SIZE = 24;

/** Returns a font size that shows as `displaySize`, and grows only once the learner's body text is larger. */
export function useDisplayFontSize(displaySize: number): number {
  const { reading } = useTheme().textScales;
  return Math.max(BODY_FONT_SIZE, displaySize / Math.max(1, reading));
}
