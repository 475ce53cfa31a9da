-- Indexes start at 0. A character_index counts the Han characters of a line, so it also indexes the
-- syllables of line.pinyin. Chinese columns are Traditional unless their name ends in _simplified.

CREATE TABLE classic (
  id TEXT PRIMARY KEY,
  name_zh TEXT NOT NULL, name_zh_simplified TEXT NOT NULL, name_en TEXT NOT NULL,
  sort_order INTEGER NOT NULL
);

CREATE TABLE section (
  id TEXT PRIMARY KEY,
  classic_id TEXT NOT NULL REFERENCES classic,
  name_zh TEXT NOT NULL, name_zh_simplified TEXT NOT NULL, name_en TEXT NOT NULL,
  sort_order INTEGER NOT NULL
);

CREATE TABLE passage (
  id TEXT PRIMARY KEY,
  classic_id TEXT NOT NULL REFERENCES classic,
  section_id TEXT NOT NULL REFERENCES section,
  -- The position in the whole corpus.
  sort_order INTEGER NOT NULL UNIQUE,
  title_zh TEXT NOT NULL, title_zh_simplified TEXT NOT NULL, title_en TEXT,
  title_pinyin TEXT NOT NULL,
  -- Like line.text_speech.
  title_speech TEXT,
  subtitle_zh TEXT, subtitle_zh_simplified TEXT, subtitle_en TEXT,
  english_kind TEXT NOT NULL CHECK (english_kind IN ('verse', 'study', 'none')),
  hexagram TEXT,
  line_count INTEGER NOT NULL,
  paragraph_count INTEGER NOT NULL,
  has_textual_variants INTEGER NOT NULL,
  has_famous_lines INTEGER NOT NULL,
  first_line TEXT NOT NULL, first_line_simplified TEXT NOT NULL,
  author TEXT, author_simplified TEXT, author_en TEXT,
  -- JSON arrays of strings.
  aliases TEXT NOT NULL, aliases_simplified TEXT NOT NULL,
  introduction_zh TEXT, introduction_zh_simplified TEXT, introduction_en TEXT,
  anthology TEXT, anthology_simplified TEXT
);

CREATE TABLE paragraph (
  passage_id TEXT NOT NULL REFERENCES passage,
  paragraph_index INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('text', 'annals', 'commentary')),
  first_line_index INTEGER NOT NULL,
  line_count INTEGER NOT NULL,
  -- 1 where part of the English of a verse-aligned passage is this project's own.
  has_supplied_english INTEGER NOT NULL,
  vernacular TEXT, vernacular_simplified TEXT,
  english TEXT,
  PRIMARY KEY (passage_id, paragraph_index)
);

CREATE TABLE line (
  passage_id TEXT NOT NULL REFERENCES passage,
  line_index INTEGER NOT NULL,
  paragraph_index INTEGER NOT NULL,
  text_traditional TEXT NOT NULL,
  text_simplified TEXT NOT NULL,
  pinyin TEXT NOT NULL,
  english_aligned TEXT,
  -- text_simplified with homophones where a speech engine would misread; NULL where none is needed.
  text_speech TEXT,
  PRIMARY KEY (passage_id, line_index)
) WITHOUT ROWID;

CREATE TABLE reading_reason (
  id INTEGER PRIMARY KEY,
  reason_zh TEXT NOT NULL, reason_zh_simplified TEXT NOT NULL, reason_en TEXT NOT NULL
);

CREATE TABLE special_reading (
  passage_id TEXT NOT NULL,
  line_index INTEGER NOT NULL,
  character_index INTEGER NOT NULL,
  reason_id INTEGER NOT NULL REFERENCES reading_reason,
  PRIMARY KEY (passage_id, line_index, character_index),
  FOREIGN KEY (passage_id, line_index) REFERENCES line
) WITHOUT ROWID;

CREATE TABLE witness (
  id TEXT PRIMARY KEY,
  name_zh TEXT NOT NULL, name_zh_simplified TEXT NOT NULL, name_en TEXT NOT NULL
);

CREATE TABLE variant (
  passage_id TEXT NOT NULL,
  line_index INTEGER NOT NULL,
  character_index INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('textual', 'graphic', 'loan')),
  lemma TEXT NOT NULL,
  variant_text TEXT NOT NULL,
  -- A witness id or a passage id; NULL unless kind is 'textual'.
  witness TEXT,
  note_zh TEXT NOT NULL, note_zh_simplified TEXT NOT NULL, note_en TEXT NOT NULL,
  FOREIGN KEY (passage_id, line_index) REFERENCES line
);
CREATE INDEX variant_by_line ON variant (passage_id, line_index);

CREATE TABLE famous_line (
  id INTEGER PRIMARY KEY,
  passage_id TEXT NOT NULL,
  line_index INTEGER NOT NULL,
  text_traditional TEXT NOT NULL, text_simplified TEXT NOT NULL,
  english TEXT NOT NULL,
  FOREIGN KEY (passage_id, line_index) REFERENCES line
);
CREATE INDEX famous_line_by_passage ON famous_line (passage_id, line_index);

CREATE TABLE gloss (
  head TEXT NOT NULL, head_simplified TEXT NOT NULL,
  reading TEXT NOT NULL,
  meaning_zh TEXT NOT NULL, meaning_zh_simplified TEXT NOT NULL, meaning_en TEXT NOT NULL,
  PRIMARY KEY (head, reading)
);

CREATE TABLE gloss_usage (
  head TEXT NOT NULL,
  reading TEXT NOT NULL,
  passage_id TEXT NOT NULL,
  line_index INTEGER NOT NULL,
  FOREIGN KEY (head, reading) REFERENCES gloss,
  FOREIGN KEY (passage_id, line_index) REFERENCES line
);
CREATE INDEX gloss_usage_by_head ON gloss_usage (head, reading);

CREATE TABLE quotation (
  source_passage_id TEXT NOT NULL,
  source_line_index INTEGER NOT NULL,
  quoting_passage_id TEXT NOT NULL,
  quoting_line_index INTEGER NOT NULL,
  PRIMARY KEY (source_passage_id, source_line_index, quoting_passage_id, quoting_line_index),
  FOREIGN KEY (source_passage_id, source_line_index) REFERENCES line,
  FOREIGN KEY (quoting_passage_id, quoting_line_index) REFERENCES line
) WITHOUT ROWID;
CREATE INDEX quotation_by_quoting_line ON quotation (quoting_passage_id, quoting_line_index);

CREATE TABLE occasion (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('solarTerm', 'festival', 'season')),
  name_zh TEXT NOT NULL, name_zh_simplified TEXT NOT NULL, name_en TEXT NOT NULL
);

CREATE TABLE occasion_passage (
  occasion_id TEXT NOT NULL REFERENCES occasion,
  passage_id TEXT NOT NULL REFERENCES passage,
  -- The most fitting passage comes first.
  sort_order INTEGER NOT NULL,
  PRIMARY KEY (occasion_id, passage_id)
) WITHOUT ROWID;

-- date is YYYY-MM-DD. A season has one row, on its first day, and lasts until the next season's row.
CREATE TABLE calendar_hint (
  date TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('solarTerm', 'festival', 'season')),
  occasion_id TEXT NOT NULL REFERENCES occasion,
  PRIMARY KEY (kind, date, occasion_id)
) WITHOUT ROWID;

-- The search index; docs/search.md describes it.

-- folded is the code unit that stands for the character in search_layer.folded_text.
CREATE TABLE search_character (
  character TEXT PRIMARY KEY,
  folded TEXT NOT NULL,
  sounds TEXT NOT NULL,
  -- 1 where the classical text has the character in either script.
  is_classical INTEGER NOT NULL
) WITHOUT ROWID;

-- homophones has the folded characters of the corpus that can be read as the syllable.
CREATE TABLE search_syllable (
  spelling TEXT PRIMARY KEY,
  sound TEXT NOT NULL,
  homophones TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE search_layer (
  id INTEGER PRIMARY KEY,
  field TEXT NOT NULL,
  language TEXT NOT NULL CHECK (language IN ('zh', 'en')),
  -- JSON of SearchUnits (src/corpus/search-index.ts).
  units TEXT NOT NULL,
  sounds TEXT NOT NULL,
  folded_text TEXT NOT NULL
);

-- The displayed text of the units that are neither lines nor paragraphs.
CREATE TABLE search_label (
  layer_id INTEGER NOT NULL REFERENCES search_layer,
  unit_index INTEGER NOT NULL,
  text_traditional TEXT NOT NULL, text_simplified TEXT NOT NULL,
  pinyin TEXT,
  meaning_zh TEXT, meaning_zh_simplified TEXT, meaning_en TEXT,
  PRIMARY KEY (layer_id, unit_index)
) WITHOUT ROWID;
