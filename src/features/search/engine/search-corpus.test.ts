import fc from 'fast-check';

import { getCatalog } from '@/corpus/catalog';
import { getLines } from '@/corpus/passage-text';
import { getHanCharacters } from '@/text/han';

import { openSampleCorpus } from '../../../../test/support/sample-corpus';
import { MAX_QUERY_LENGTH } from './parse-query';
import { searchCorpus } from './search-corpus';
import { createSnippet } from './snippet';

const corpus = openSampleCorpus();

function search(query, options = {}) {
  return searchCorpus(corpus, { query, ...options });
}

function getHighlights(hit, query) {
  const { text, ranges } = createSnippet(hit, query);
  return ranges.map(({ start, end }) => text.slice(start, end));
}

async function loadAllLines(script = 'traditional') {
  const { passages } = await getCatalog(corpus);
  return (await Promise.all(passages.map(({ id }) => getLines({ ...corpus, script }, id)))).flat();
}

describe('exact matches', () => {
  test.each([
    ['title', '關雎', 'shijing-001'],
    ['title', 'ospreys call', 'shijing-001'],
    ['text', '左右芼之', 'shijing-001'],
    ['vernacular', '翻来覆去', 'shijing-001'],
    ['english', 'on tiptoe', 'shijing-061'],
    ['author', '曾子', 'liji-043'],
    ['author', 'zengzi', 'liji-043'],
    ['alias', '秋水伊人', 'shijing-129'],
    ['gloss', '雎鸠', 'shijing-001'],
  ])('in the field %s, "%s" finds %s', async (field, query, passageId) => {
    expect((await search(query, { field })).hits[0]?.passageId).toBe(passageId);
  });

  test('titles come before the other fields', async () => {
    const fields = (await search('蒹葭')).hits.map(({ field }) => field);
    expect([...new Set(fields)].slice(0, 3)).toEqual(['title', 'gloss', 'text']);
  });

  test.each(['逑', '君子'])('the short query %s finds 關雎', async (query) => {
    expect((await search(query)).passageIds).toContain('shijing-001');
  });

  test.each(['为', '爲'])('%s gives the same result as 為', async (query) => {
    expect(await search(query)).toEqual(await search('為'));
  });

  test('云胡 is found although 云 is also the Simplified form of 雲', async () => {
    expect((await search('云胡')).passageIds).toEqual(['shijing-090']);
  });

  test.each(['YELLOW-RIVER', 'yellowriver', 'ｙｅｌｌｏｗ　ｒｉｖｅｒ'])(
    '%s gives the same result as Yellow River',
    async (query) => {
      expect(await search(query)).toEqual(await search('Yellow River'));
    },
  );

  test('a whole English word comes before a part of a word', async () => {
    const { hits } = await search('king', { field: 'english' });
    const isWholeWord = hits.map(({ text }) => /\bking\b/i.test(text.replace(/[’']/g, '')));
    expect(isWholeWord.lastIndexOf(true)).toBe(isWholeWord.indexOf(false) - 1);
  });

  test('a phrase that crosses a line break shows both lines and opens at the first', async () => {
    const [hit] = (await search('之洲窈窕')).hits;
    expect(hit).toMatchObject({ lineIndex: 0, text: '關關雎鳩，在河之洲。窈窕淑女，君子好逑。' });
    expect(getHighlights(hit, '之洲窈窕')).toEqual(['之洲。窈窕']);
  });

  test('a phrase does not cross from one passage into the next', async () => {
    expect((await search('樂之桃之', { field: 'text' })).hits).toEqual([]);
  });

  test('hits are in the script of the corpus handle', async () => {
    const { hits } = await searchCorpus({ ...corpus, script: 'simplified' }, { query: '關關雎鳩' });
    expect(hits[0].text).toBe('关关雎鸠，在河之洲。');
  });

  test('limit bounds the hits, but not the count or the passages', async () => {
    const { hits, ...totals } = await search('之', { limit: 3 });
    expect(hits).toHaveLength(3);
    expect(await search('之')).toMatchObject(totals);
  });

  test.each(['traditional', 'simplified'])('any span of any %s line finds that line', async (script) => {
    const lines = await loadAllLines(script);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...lines), fc.nat(), fc.nat(), async (line, startSeed, lengthSeed) => {
        const characters = Array.from(line.text);
        const start = startSeed % characters.length;
        const query = characters.slice(start, start + 1 + (lengthSeed % characters.length)).join('');
        const { hits } = await search(query, { field: 'text', limit: 10_000 });
        expect(hits).toContainEqual(
          expect.objectContaining({ passageId: line.passageId, lineIndex: line.lineIndex }),
        );
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

describe('query text is never syntax', () => {
  test.each(['%', '_', '"', "'", '\\', '(', 'a%b', 'ri_er'])(
    '%s matches only text that has it',
    async (query) => {
      const { hits } = await search(query);
      expect(hits.filter(({ text }) => !text.includes(query))).toEqual([]);
    },
  );

  test('punctuation alone is searched as typed', async () => {
    const [hit] = (await search('？')).hits;
    expect(getHighlights(hit, '？')).toContain('？');
  });

  test('characters after the length limit are ignored', async () => {
    expect(await search(`關雎${'，'.repeat(MAX_QUERY_LENGTH)}電`)).toEqual(await search('關雎'));
  });

  test('every hit of any query has a highlight', async () => {
    const part = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.constantFrom('之', '君子', 'zhi', 'the', ' ', '夭夭'),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(part, { maxLength: 5 }), async (parts) => {
        const query = parts.join('');
        const { hits, closeHits } = await search(query);
        for (const hit of [...hits, ...closeHits]) expect(getHighlights(hit, query)).not.toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('pinyin', () => {
  test.each(['guan guan ju jiu', 'guanguanjujiu', 'Guān guān jū jiū', 'guan1guan1ju1jiu1', 'guanguan ju j'])(
    '%s finds 關關雎鳩',
    async (query) => {
      expect(getHighlights((await search(query)).hits[0], query)).toEqual(['關關雎鳩']);
    },
  );

  test.each(['shu nv', 'shunü', 'shū nǚ'])('%s finds 淑女', async (query) => {
    expect(getHighlights((await search(query, { field: 'text' })).hits[0], query)).toEqual(['淑女']);
  });

  test('a syllable does not match across a typed space', async () => {
    expect((await search('gu an guan', { field: 'text' })).hits).toEqual([]);
  });

  test('芼, which has no handwriting template, is reachable by its syllable', async () => {
    const { hits } = await search('mao');
    expect(hits.flatMap((hit) => getHighlights(hit, 'mao'))).toContain('芼');
  });

  test('the unspaced pinyin of any line finds its passage', async () => {
    for (const { pinyin, passageId } of await loadAllLines()) {
      const { hits } = await search(pinyin.replaceAll(' ', ''), { field: 'text' });
      expect([pinyin, hits.some((hit) => hit.passageId === passageId)]).toEqual([pinyin, true]);
    }
  });
});

describe('close matches', () => {
  test.each([
    ['a homophone', '逃之夭夭', 'shijing-006'],
    ['a homophone at the end', '青青子矜', 'shijing-091'],
    ['a homophone in Simplified', '多行不义必自闭', 'zuo-001'],
    ['only homophones', '官官居就', 'shijing-001'],
    ['a wrong character', '窈窕美女君子好逑', 'shijing-001'],
    ['a missing character', '大道之行天下為公', 'liji-009'],
    ['an extra character', '天行健君子當以自強不息', 'zhouyi-001'],
    ['the modern reading of a character', 'qi shui tang tang', 'shijing-058'],
    ['English words that are apart', 'tiptoe see', 'shijing-061'],
  ])('a query with %s is closest to its passage', async (_, query, passageId) => {
    const { hits, closeHits } = await search(query);
    expect([hits, closeHits[0].passageId]).toEqual([[], passageId]);
  });

  test('only the characters that agree are highlighted', async () => {
    expect(getHighlights((await search('逃之夭夭')).closeHits[0], '逃之夭夭')).toEqual(['之夭夭']);
  });

  test('a line that matches exactly is not repeated', async () => {
    const { hits, closeHits } = await search('青青子衿悠悠');
    expect([hits, closeHits].map((list) => list.map(({ text }) => text))).toEqual([
      ['青青子衿，悠悠我心。'],
      ['青青子佩，悠悠我思。'],
    ]);
  });

  test('there are none beside many exact matches', async () => {
    expect((await search('窈窕淑女')).closeHits).toEqual([]);
  });

  test('there are none for unrelated text', async () => {
    expect((await search('電腦程式設計')).passageIds).toEqual([]);
  });

  test('any line of six characters or more is found with two wrong characters', async () => {
    const lines = (await loadAllLines()).filter(({ text }) => getHanCharacters(text).length >= 6);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...lines), fc.nat(), fc.nat(), async (line, ...indexSeeds) => {
        const characters = getHanCharacters(line.text);
        for (const indexSeed of indexSeeds) characters[indexSeed % characters.length] = '電';
        expect((await search(characters.join(''))).passageIds.slice(0, 5)).toContain(line.passageId);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('the snippet of a long paragraph starts at a word shortly before the match', async () => {
  const [hit] = (await search('meet in a tunnel')).hits;
  expect(createSnippet(hit, 'meet in a tunnel').text).toMatch(/^…down to the springs and meet in a tunnel/);
});
