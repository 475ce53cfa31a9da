import type { View } from 'react-native';

import type { SqlDatabase } from './sql-database';
import type { SyncStore } from './sync-store';

/** Copies of the user database, each under a name. */
export interface SnapshotStore {
  list(): Promise<string[]>;
  /** Copies the user database, on which no transaction may be open. A partial copy is never listed. */
  save(name: string): Promise<void>;
  /** Opens the snapshot in memory, so that changes do not reach the stored copy. */
  open(name: string): Promise<SqlDatabase>;
  delete(name: string): Promise<void>;
}

/** A file from outside the app, whose size is known before it is read. */
export interface IncomingFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
}

/** Moves JSON files in and out of the app. */
export interface FileExchange {
  /** Resolves to null if the learner cancels the picker. */
  pickFile(): Promise<IncomingFile | null>;
  /** Returns the file that another app shared to this one, once. */
  takeSharedFile(): IncomingFile | null;
  /** Writes `files` into a directory that the learner picks. */
  saveFiles(files: OutgoingFile[]): Promise<'saved' | 'canceled'>;
  /** Resolves when the share sheet closes, whether or not the learner shared. */
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface ImageExport {
  /** Draws a mounted view into a PNG file and returns its URI. */
  captureView(view: View): Promise<string>;
  saveToPhotos(uri: string): Promise<'saved' | 'denied'>;
  shareImage(uri: string): Promise<void>;
}

export interface StorageServices {
  /** Every call returns the same connection, until `setAsideUserDatabase` closes it. */
  openUserDatabase(): Promise<SqlDatabase>;
  /** Renames the user database, so that the next `openUserDatabase` creates an empty one. */
  setAsideUserDatabase(newName: string): Promise<void>;
  snapshots: SnapshotStore;
  files: FileExchange;
  images: ImageExport;
  syncStore: SyncStore;
}
