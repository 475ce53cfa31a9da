import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.uri);
  }
}

export class File extends Entry {
  async copy(destination) {
    fs.copyFileSync(this.uri, destination.uri, fs.constants.COPYFILE_EXCL);
  }
  async move(destination) {
    fs.renameSync(this.uri, destination.uri);
  }
}

export const Paths = { cache: new Directory(fs.mkdtempSync(path.join(os.tmpdir(), 'weibian-'))) };
