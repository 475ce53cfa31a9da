import { z } from 'zod';

const text = z.string().trim().min(1);

/** A TLS `xml:id` without its file prefix: `001-2a.3` stands for `KR1b0001_tls_001-2a.3`. */
const segmentId = text;

/** Inclusive, one-based line numbers in a translation file: `4`, `4-7` or `4,6-7`. */
const lineNumbers = z.coerce.string().regex(/^\d+(-\d+)?(,\d+(-\d+)?)*$/);

/**
 * A span of the translation file. `startsAt` and `endsBefore` quote a few words to cut inside a line.
 * `supplied` is this project's own English, appended where the translation has a gap.
 */
const translationSpan = z.union([
  lineNumbers,
  z.strictObject({
    lines: lineNumbers.optional(),
    startsAt: text.optional(),
    endsBefore: text.optional(),
    supplied: text.optional(),
  }),
]);

/**
 * Locates `lemma` in the paragraph, comparing Han characters only. Where the lemma occurs more than
 * once, `context` is a longer phrase that occurs once and holds it, or `occurrence` counts from 1.
 */
const locator = { lemma: text, context: text.optional(), occurrence: z.int().positive().optional() };

const bilingualText = z.strictObject({ zh: text, en: text });

/** `pinyin` has one syllable per character of `lemma`. Without `reason`, the shared reason applies. */
const reading = z.strictObject({ ...locator, pinyin: text, reason: bilingualText.optional() });

const variant = z.strictObject({
  ...locator,
  kind: z.enum(['textual', 'graphic', 'loan']),
  text: z.string(),
  witness: text.optional(),
  note: bilingualText,
});

/** `lemma` is the quoted words; `english` renders only those words. */
const famousLine = z.strictObject({ ...locator, english: text });

const paragraph = z.strictObject({
  first: segmentId,
  last: segmentId,
  /** The first few Han characters of the corrected text, as a check on `first`. */
  opening: text,
  /** `annals` is the 經 of the Zuo Tradition; `commentary` is the 彖, 象 or 文言 of a hexagram. */
  kind: z.enum(['text', 'annals', 'commentary']).default('text'),
  /** Explicit lines, for verse. Prose omits them and is split into sentences. */
  lines: z.array(z.strictObject({ last: segmentId, translation: translationSpan.optional() })).optional(),
  translation: translationSpan.optional(),
  vernacular: text.optional(),
  /** Study English, for a passage without `translationSource`. */
  english: text.optional(),
  readings: z.array(reading).default([]),
  variants: z.array(variant).default([]),
  famousLines: z.array(famousLine).default([]),
});

/** Replaces the single occurrence of `old` in one segment. Corrections apply in file order. */
const correction = z.strictObject({ segment: segmentId, old: text, new: z.string(), reason: text });

export const passageFileSchema = z.strictObject({
  section: text,
  /** `pinyin` overrides the reading rules for the title, one syllable per character. */
  title: z.strictObject({ zh: text, en: text.optional(), pinyin: text.optional() }),
  /** The reign year of a Zuo passage: 隱公元年, "Duke Yin, year 1 (722 BCE)". */
  subtitle: bilingualText.optional(),
  aliases: z.array(text).default([]),
  author: bilingualText.optional(),
  /** Six digits from the bottom line up: 1 is unbroken, 0 is broken. */
  hexagram: z
    .string()
    .regex(/^[01]{6}$/)
    .optional(),
  /** The `path` of the aligned translation in sources.lock.json. */
  translationSource: text.optional(),
  introduction: bilingualText.optional(),
  anthology: text.optional(),
  corrections: z.array(correction).default([]),
  /** Doubted readings that were checked against the witnesses and kept. `text` must be in the segment. */
  retained: z.array(z.strictObject({ segment: segmentId, text, reason: text })).default([]),
  translationCorrections: z
    .array(z.strictObject({ line: z.int().positive(), old: text, new: z.string(), reason: text }))
    .default([]),
  paragraphs: z.array(paragraph).min(1),
});

export const classicFileSchema = z.strictObject({
  name: bilingualText,
  /** The `path` of the TLS text in sources.lock.json. */
  source: text,
  sections: z.array(z.strictObject({ id: text, name: bilingualText })).min(1),
  /** Substitutions over every segment of this classic, applied before the passages' corrections. */
  replacements: z.array(z.strictObject({ old: text, new: z.string(), reason: text })).default([]),
  /** Segment ranges that are not part of the classic. Headings (`head` elements) need no entry. */
  excluded: z.array(z.strictObject({ first: segmentId, last: segmentId, reason: text })).default([]),
});

export const CLASSIC_IDS = ['shijing', 'shujing', 'liji', 'zhouyi', 'zuo'] as const;

/** `isVerse` marks a translation whose line breaks are kept; other files are reflowed. */
export const sourceLockSchema = z.array(
  z.strictObject({
    repository: text,
    commit: text,
    path: text,
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    isVerse: z.boolean().default(false),
  }),
);

/** Maps a character to its default classical reading. */
export const characterReadingsSchema = z.record(z.string(), text);

export const phraseReadingsSchema = z.array(
  z.strictObject({
    phrase: text,
    pinyin: text,
    reason: bilingualText.optional(),
    classics: z.array(z.enum(CLASSIC_IDS)).optional(),
  }),
);

/** Maps a key to its text: `說 yuè` in readings/reasons.yaml, a witness id in witnesses.yaml. */
export const bilingualMapSchema = z.record(z.string(), bilingualText);

/** A usage is the first line of `passage` that contains `lemma`, which in turn contains `head`. */
export const glossaryFileSchema = z.array(
  z.strictObject({
    head: text,
    reading: text,
    zh: text,
    en: text,
    usage: z
      .array(z.strictObject({ passage: text, lemma: text }))
      .min(1)
      .max(3),
  }),
);

/** Maps from Traditional to Simplified. The keys of `readings` have the form `乾 gān`. */
export const scriptOverridesSchema = z.strictObject({
  characters: z.record(z.string(), text).default({}),
  readings: z.record(z.string(), text).default({}),
  phrases: z
    .record(z.string(), text)
    .refine((phrases) => Object.entries(phrases).every(([key, value]) => key.length === value.length), {
      error: 'each phrase must be as long as its Simplified form',
    })
    .default({}),
});

/** `solarTerm` is the term's Simplified name. `dayOffset` shifts the date: -1 is the day before. */
const occasionDate = z.union([
  z.strictObject({ solarTerm: text, dayOffset: z.int().default(0) }),
  z.strictObject({
    lunarMonth: z.int().min(1).max(12),
    lunarDay: z.int().min(1).max(29),
    dayOffset: z.int().default(0),
  }),
]);

export const calendarFileSchema = z.array(
  z.strictObject({
    id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
    kind: z.enum(['solarTerm', 'festival', 'season']),
    name: bilingualText,
    date: occasionDate,
    passages: z.array(text).min(1),
  }),
);

export type ScriptOverrides = z.infer<typeof scriptOverridesSchema>;
export type Occasion = z.infer<typeof calendarFileSchema>[number];
export type ClassicId = (typeof CLASSIC_IDS)[number];
export type BilingualText = z.infer<typeof bilingualText>;
export type SourceEntry = z.infer<typeof sourceLockSchema>[number];
export type PhraseReading = z.infer<typeof phraseReadingsSchema>[number];
export type GlossEntry = z.infer<typeof glossaryFileSchema>[number];
export type Locator = z.infer<z.ZodObject<typeof locator>>;
export type PassageFile = z.infer<typeof passageFileSchema>;
export type ClassicFile = z.infer<typeof classicFileSchema>;
export type ParagraphEntry = PassageFile['paragraphs'][number];
export type TranslationSpan = z.infer<typeof translationSpan>;
