// The parts of expo-file-system's File and Directory that the app uses, kept in memory.
const files = new Map();
const folders = new Set(['file:///document', 'file:///cache']);

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  requireParent({ intermediates } = {}) {
    if (this.parentDirectory.exists) return;
    if (!intermediates) throw new Error(`No such folder: ${parentOf(this.uri)}`);
    this.parentDirectory.create({ intermediates });
  }
  requireSelf() {
    if (!this.exists) throw new Error(`No such file or folder: ${this.uri}`);
  }
}

class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create(options = {}) {
    if (this.exists && !options.overwrite) throw new Error(`Already exists: ${this.uri}`);
    this.requireParent(options);
    files.set(this.uri, new Uint8Array());
  }
  write(content) {
    this.requireParent();
    files.set(this.uri, new Uint8Array(Buffer.from(content)));
  }
  async bytes() {
    this.requireSelf();
    return files.get(this.uri).slice();
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
  delete() {
    this.requireSelf();
    files.delete(this.uri);
  }
}

class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }
  create(options) {
    this.requireParent(options);
    folders.add(this.uri);
  }
  list() {
    this.requireSelf();
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...inside(folders).map((uri) => new Directory(uri)),
      ...inside(files.keys()).map((uri) => new File(uri)),
    ];
  }
  delete() {
    for (const entry of this.list()) entry.delete();
    folders.delete(this.uri);
  }
}

const Paths = {
  document: new Directory('file:///document'),
  cache: new Directory('file:///cache'),
};

module.exports = { File, Directory, Paths };
