import { z } from 'zod';

import type { IncomingFile } from '@/services/storage';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  timestampSchema,
  type CollectionName,
  type UserRecords,
} from '@/user-data/collections';

export const BACKUP_FORMAT = 'weibian-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const headerSchema = z.object({
  exportedAt: timestampSchema,
  /** Present when the export needed several files. */
  part: z.object({ number: z.int().positive(), count: z.int().positive() }).optional(),
});

export type Backup = z.infer<typeof headerSchema> & { records: UserRecords };

export type Rejection =
  | { cause: 'tooLarge' | 'empty' | 'notUtf8' | 'notJson' | 'notBackup' | 'newerVersion' }
  | { cause: 'missingCollection'; collection: CollectionName }
  | { cause: 'invalidRecord' | 'duplicateRecord' | 'missingList'; collection: CollectionName; index: number };

export class BackupRejectedError extends Error {
  /** `detail` locates the fault for someone who repairs the file. */
  constructor(
    readonly rejection: Rejection,
    readonly detail?: string,
  ) {
    super(`backup rejected: ${JSON.stringify(rejection)}`);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    // The decoder drops a leading byte order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupRejectedError({ cause: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupRejectedError({ cause: 'empty' });
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupRejectedError({ cause: 'notJson' }, (error as SyntaxError).message);
  }
}

function describeIssue(parentPath: PropertyKey[], { issues: [issue] }: z.ZodError): string | undefined {
  return issue && `${z.core.toDotPath([...parentPath, ...issue.path]) || 'file'}: ${issue.message}`;
}

function parseHeader(content: unknown) {
  const identity = identitySchema.safeParse(content);
  if (!identity.success)
    throw new BackupRejectedError({ cause: 'notBackup' }, describeIssue([], identity.error));
  const { version } = identity.data;
  if (version > BACKUP_VERSION)
    throw new BackupRejectedError({ cause: 'newerVersion' }, `version=${version}`);
  const header = headerSchema.safeParse(content);
  if (!header.success) throw new BackupRejectedError({ cause: 'notBackup' }, describeIssue([], header.error));
  return header.data;
}

function parseCollection(collection: CollectionName, values: unknown): unknown[] {
  if (!Array.isArray(values)) {
    throw new BackupRejectedError(
      { cause: 'missingCollection', collection },
      `${collection}: expected an array`,
    );
  }
  const { schema, keyFields } = COLLECTIONS[collection];
  const seenKeys = new Set<string>();
  return values.map((value, index) => {
    const result = schema.safeParse(value);
    if (!result.success) {
      const detail = describeIssue([collection, index], result.error);
      throw new BackupRejectedError({ cause: 'invalidRecord', collection, index }, detail);
    }
    const record: Record<string, unknown> = result.data;
    const key = JSON.stringify(keyFields.map((field) => record[field]));
    if (seenKeys.has(key)) {
      throw new BackupRejectedError(
        { cause: 'duplicateRecord', collection, index },
        `${collection}[${index}]: key=${key}`,
      );
    }
    seenKeys.add(key);
    return record;
  });
}

function checkListReferences({ lists, listItems }: UserRecords) {
  const listIds = new Set(lists.map((list) => list.id));
  for (const [index, { listId }] of listItems.entries()) {
    if (listIds.has(listId)) continue;
    const rejection = { cause: 'missingList', collection: 'listItems', index } as const;
    throw new BackupRejectedError(rejection, `listItems[${index}]: listId=${listId}`);
  }
}

/** Validates the whole file. Rejects with `BackupRejectedError` at the first fault. */
export async function readBackup(file: IncomingFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupRejectedError({ cause: 'tooLarge' });
  const content = parseJson(decodeText(await file.readBytes()));
  const header = parseHeader(content);
  const collections = content as Record<string, unknown>;
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, parseCollection(name, collections[name])]),
  ) as UserRecords;
  checkListReferences(records);
  return { ...header, records };
}
