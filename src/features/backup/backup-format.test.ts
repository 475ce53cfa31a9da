import { createIncomingFile } from '../../../test/support/storage';
import { BACKUP_FIXTURE_TEXT, FIXTURE_RECORDS } from '../../../test/support/user-records';
import { MAX_BACKUP_BYTES, readBackup } from './backup-format';

function editFixture(edit) {
  const content = JSON.parse(BACKUP_FIXTURE_TEXT);
  edit(content);
  return JSON.stringify(content);
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(text) {
  return text.replace(/[^\n -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

test.each([
  ['as released', BACKUP_FIXTURE_TEXT],
  ['with a byte order mark', `\ufeff${BACKUP_FIXTURE_TEXT}`],
  ['with CRLF', BACKUP_FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['indented with tabs', JSON.stringify(JSON.parse(BACKUP_FIXTURE_TEXT), null, '\t')],
  ['in another key order', JSON.stringify(JSON.parse(BACKUP_FIXTURE_TEXT), reverseKeys)],
  ['with escaped characters', escapeNonAscii(BACKUP_FIXTURE_TEXT)],
  ['with an unknown field', editFixture((content) => (content.notes[0].color = 'red'))],
])('reads the version 1 backup %s', async (_, text) => {
  expect((await readBackup(createIncomingFile(text))).records).toEqual(FIXTURE_RECORDS);
});

test('keeps a setting that this build lacks', async () => {
  const setting = { key: 'laterSetting', value: { size: 2 }, updatedAt: 1 };

  const { records } = await readBackup(
    createIncomingFile(editFixture((content) => (content.settings = [setting]))),
  );

  expect(records.settings).toEqual([setting]);
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['UTF-16', Buffer.from(`\ufeff${BACKUP_FIXTURE_TEXT}`, 'utf16le'), 'notUtf8'],
  ['a truncated file', BACKUP_FIXTURE_TEXT.slice(0, -40), 'notJson'],
  ['null', 'null', 'notBackup'],
  ['an array', '[]', 'notBackup'],
  ['another format', editFixture((content) => (content.format = 'other')), 'notBackup'],
  ['version 0', editFixture((content) => (content.version = 0)), 'notBackup'],
  ['version 999 with other fields', '{"format":"weibian-backup","version":999}', 'newerVersion'],
  ['a missing collection', editFixture((content) => delete content.notes), 'missingCollection'],
  ['a repeated id', editFixture(({ notes }) => notes.push(notes[0])), 'duplicateRecord'],
  ['an item without its list', editFixture((content) => (content.lists = [])), 'missingList'],
])('rejects %s', async (_, content, cause) => {
  await expect(readBackup(createIncomingFile(content))).rejects.toMatchObject({ rejection: { cause } });
});

test.each([
  ['notes', 'body', '字'.repeat(5001)],
  ['notes', 'body', '\ud83d'],
  ['notes', 'lineIndex', -1],
  ['notes', 'updatedAt', '2027-01-11'],
  ['notes', 'updatedAt', 1e16],
  ['lists', 'name', 'x'.repeat(41)],
  ['mastery', 'level', 6],
  ['settings', 'value', 'analects'],
  ['settings', 'value', undefined],
  ['streak', 'lastDay', '2027-02-30'],
  ['traceDrafts', 'strokes', [[1, 2]]],
])('rejects and locates an invalid %s.%s (%#)', async (collection, field, value) => {
  const file = createIncomingFile(editFixture((content) => (content[collection][0][field] = value)));

  await expect(readBackup(file)).rejects.toMatchObject({
    rejection: { cause: 'invalidRecord', collection, index: 0 },
    detail: expect.stringContaining(`${collection}[0].${field}`),
  });
});

test('refuses a file over 50 MB without reading it', async () => {
  const file = { byteCount: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ rejection: { cause: 'tooLarge' } });

  expect(file.readBytes).not.toHaveBeenCalled();
});
