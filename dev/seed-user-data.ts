import { addLocalDays, formatLocalDate } from '@/text/local-date';
import type { UserDatabase } from '@/user-data/user-database';

const DAY_MS = 86_400_000;
const PASSAGE_COUNTS = { shijing: 305, shujing: 59, liji: 50, zhouyi: 69, zuo: 336 };

const ALL_PASSAGE_IDS = Object.entries(PASSAGE_COUNTS).flatMap(([classicId, count]) =>
  Array.from({ length: count }, (_, index) => `${classicId}-${String(index + 1).padStart(3, '0')}`),
);
const WELL_KNOWN_IDS = [
  'zuo-001',
  'shijing-001',
  'shijing-006',
  'shijing-129',
  'zhouyi-001',
  'shijing-091',
  'shujing-001',
  'shijing-002',
  'shijing-003',
];
const LIST_NAMES = ['Spring term', '晨讀', 'Poems to recite'];
const NOTE_BODIES = [
  'Compare the opening with the one in the next passage.',
  '這一句要背熟，注意停頓的地方。',
  'Ask in class why the commentary reads this so differently.',
];

/** `large` is the scale at which lists must stay fast: 819 favorites, 200 lists and 5,000 notes. */
const SEED_SIZES = {
  typical: { passageIds: WELL_KNOWN_IDS, listCount: 3, noteCount: 10 },
  large: { passageIds: ALL_PASSAGE_IDS, listCount: 200, noteCount: 5000 },
};

export function seedUserData(database: UserDatabase, size: keyof typeof SEED_SIZES): Promise<void> {
  const { passageIds, listCount, noteCount } = SEED_SIZES[size];
  const tables = ['favorite', 'history_entry', 'mastery', 'list', 'list_item', 'note', 'streak'] as const;

  return database.write(tables, async (sql, now) => {
    async function insertRows(table: string, rows: (string | number | null | undefined)[][]) {
      const columns = rows[0]?.map((_, index) => `value ->> ${index}`).join(', ');
      await sql.runAsync(`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, [JSON.stringify(rows)]);
    }
    const getPastTime = (index: number) => now - Math.floor((index * DAY_MS) / 2);
    const listIds = Array.from({ length: listCount }, (_, index) => `seed-list-${index}`);

    await insertRows(
      'favorite',
      passageIds.map((id, index) => [id, getPastTime(index), now]),
    );
    await insertRows(
      'history_entry',
      passageIds.map((id, index) => [id, getPastTime(index), index === 0 ? 22 : 0, now]),
    );
    await insertRows(
      'mastery',
      passageIds.map((id, index) => [id, -1, (index * 5) % 6, getPastTime(index * 3), 8, 10, now]),
    );
    await insertRows(
      'list',
      listIds.map((id, index) => [id, LIST_NAMES[index] ?? `Week ${index}`, index, now, now]),
    );
    await insertRows(
      'list_item',
      listIds.flatMap((listId, listIndex) =>
        passageIds.slice(listIndex * 2, listIndex * 2 + 5).map((id, index) => [listId, id, index, now]),
      ),
    );
    await insertRows(
      'note',
      Array.from({ length: noteCount }, (_, index) => [
        `seed-note-${index}`,
        passageIds[index % passageIds.length],
        index % 3 === 2 ? null : 1,
        NOTE_BODIES[index % NOTE_BODIES.length],
        getPastTime(index),
      ]),
    );
    await insertRows('streak', [[1, 12, 12, addLocalDays(formatLocalDate(now), -1), now]]);
  });
}
