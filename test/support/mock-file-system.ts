/** A stand-in for expo-file-system. `contents` maps the URI of each file to its content. */
export const contents = new Map();

function joinUris(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

export class File {
  constructor(...parts) {
    this.uri = joinUris(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return contents.has(this.uri);
  }
  get size() {
    return contents.get(this.uri).length;
  }
  create() {}
  write(content) {
    contents.set(this.uri, content);
  }
  delete() {
    contents.delete(this.uri);
  }
  rename(name) {
    contents.set(this.uri.replace(/[^/]+$/, name), contents.get(this.uri));
    this.delete();
  }
  async bytes() {
    return contents.get(this.uri);
  }
  async copy(destination) {
    destination.write(contents.get(this.uri));
  }
  async move(destination) {
    await this.copy(destination);
    this.delete();
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  exists = true;
  constructor(...parts) {
    this.uri = joinUris(parts);
  }
  create() {}
  createFile(name) {
    return new File(this, name);
  }
  list() {
    return [...contents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
