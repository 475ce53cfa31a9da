/** One family per weight: Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILY = {
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
  serif: 'Lora_400Regular',
  serifItalic: 'Lora_400Regular_Italic',
  han: 'NotoSerifSC_400Regular',
  hanSemiBold: 'NotoSerifSC_600SemiBold',
} as const;

interface TypeRole {
  fontFamily: string;
  /** The family of Chinese runs. Roles without one use the system's Chinese font. */
  hanFontFamily?: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** Reading roles follow the type size setting; the others follow only system scaling. */
  isReading?: boolean;
}

const { sans, sansMedium, sansSemiBold, serif, serifItalic, han, hanSemiBold } = FONT_FAMILY;
const SERIF = { fontFamily: serif, hanFontFamily: han };

const TYPE_ROLES = {
  screenTitle: { ...SERIF, fontSize: 30, lineHeight: 40 },
  sheetTitle: { ...SERIF, fontSize: 22, lineHeight: 30 },
  cardTitle: { ...SERIF, fontSize: 18, lineHeight: 26 },
  rowTitle: { fontFamily: serif, hanFontFamily: hanSemiBold, fontSize: 16, lineHeight: 26 },
  serifBody: { ...SERIF, fontSize: 15, lineHeight: 24 },
  quote: { fontFamily: serifItalic, hanFontFamily: han, fontSize: 16, lineHeight: 24 },
  excerpt: { ...SERIF, fontSize: 20, lineHeight: 32 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 24 },
  supporting: { fontFamily: sans, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: sans, fontSize: 12, lineHeight: 17 },
  button: { fontFamily: sansMedium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: sansMedium, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: sansMedium, fontSize: 11, lineHeight: 16 },
  overline: { fontFamily: sansSemiBold, fontSize: 11, lineHeight: 16, letterSpacing: 1.5, isUppercase: true },
  passageTitle: { fontFamily: hanSemiBold, fontSize: 36, lineHeight: 52, letterSpacing: 3 },
  verse: { fontFamily: han, fontSize: 25, lineHeight: 40, isReading: true },
  prose: { fontFamily: han, fontSize: 21, lineHeight: 38, isReading: true },
  pinyin: { fontFamily: sans, fontSize: 11, lineHeight: 16, isReading: true },
  specialPinyin: { fontFamily: sansSemiBold, fontSize: 11, lineHeight: 16, isReading: true },
  vernacular: { fontFamily: han, fontSize: 16, lineHeight: 28, isReading: true },
  english: { ...SERIF, fontSize: 16, lineHeight: 26, isReading: true },
} satisfies Record<string, TypeRole>;

export type TextVariant = keyof typeof TYPE_ROLES;

export interface TextScales {
  reading: number;
  interface: number;
}

/** Above these scales a single word no longer fits a 320-wide screen. */
const MAX_READING_SCALE = 3;
const MAX_INTERFACE_SCALE = 1.6;

export function calculateTextScales(fontScale: number, systemFontScale: number): TextScales {
  return {
    reading: Math.min(fontScale * systemFontScale, MAX_READING_SCALE),
    interface: Math.min(systemFontScale, MAX_INTERFACE_SCALE),
  };
}

/** The only place where line height is derived. `fontSize` replaces the role's unscaled size. */
export function createTextStyle(variant: TextVariant, scales: TextScales, fontSize?: number) {
  const role: TypeRole = TYPE_ROLES[variant];
  const scaledSize = (fontSize ?? role.fontSize) * (role.isReading ? scales.reading : scales.interface);
  return {
    fontFamily: role.fontFamily,
    fontSize: scaledSize,
    lineHeight: Math.ceil((scaledSize * role.lineHeight) / role.fontSize),
    letterSpacing: role.letterSpacing,
    textTransform: role.isUppercase ? ('uppercase' as const) : undefined,
  };
}

export function getHanFontFamily(variant: TextVariant): string | undefined {
  const role: TypeRole = TYPE_ROLES[variant];
  return role.hanFontFamily;
}
