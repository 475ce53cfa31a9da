import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { CollectionName } from '@/user-data/collections';
import type { SnapshotReason } from '@/user-data/snapshots';

import { MAX_BACKUP_MEGABYTES, type Rejection } from './backup-format';

export const COLLECTION_LABELS: Record<CollectionName, MessageDescriptor> = {
  settings: msg`Settings`,
  favorites: msg`Favorites`,
  lists: msg`Lists`,
  listItems: msg`Passages in lists`,
  history: msg`History`,
  notes: msg`Notes`,
  noteDrafts: msg`Unsaved notes`,
  mastery: msg`Study results`,
  traceDrafts: msg`Tracings`,
  streak: msg`Streak`,
  queues: msg`Queues`,
  recentQueries: msg`Recent searches`,
};

export const SNAPSHOT_REASON_LABELS: Record<SnapshotReason, MessageDescriptor> = {
  daily: msg`Daily snapshot`,
  replace: msg`Before your data was replaced`,
  migration: msg`Before an app update`,
};

export function formatDateTime(i18n: I18n, timestamp: number): string {
  return new Intl.DateTimeFormat(i18n.locale, { dateStyle: 'medium', timeStyle: 'short' }).format(timestamp);
}

export function describeRejection(i18n: I18n, rejection: Rejection): string {
  const sectionName = 'collection' in rejection ? i18n._(COLLECTION_LABELS[rejection.collection]) : '';
  const entryNumber = 'index' in rejection ? rejection.index + 1 : 0;
  const messages: Record<Rejection['cause'], MessageDescriptor> = {
    tooLarge: msg`It is larger than ${MAX_BACKUP_MEGABYTES} MB, which no Weibian backup is.`,
    empty: msg`The file is empty.`,
    notUtf8: msg`It is not UTF-8 text. If you edited the backup, save it again as UTF-8.`,
    notJson: msg`It is cut short, damaged or another kind of file.`,
    notBackup: msg`It is not a Weibian backup.`,
    newerVersion: msg`It comes from a newer version of Weibian. Update the app, then import it again.`,
    missingCollection: msg`Its “${sectionName}” section is missing or damaged.`,
    invalidRecord: msg`Entry ${entryNumber} under “${sectionName}” is damaged.`,
    duplicateRecord: msg`Entry ${entryNumber} under “${sectionName}” repeats an earlier one.`,
    missingList: msg`Entry ${entryNumber} under “${sectionName}” belongs to a list that the file lacks.`,
  };
  return i18n._(messages[rejection.cause]);
}
