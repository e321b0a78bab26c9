// The part of expo-file-system that the adapter uses, modelled on its Kotlin and Swift sources.

export const files = new Map<string, number[]>();
export const directories = new Set<string>();
export const openUris = new Set<string>();
/** A content provider's pipe: its descriptor has size 0, so `copy` creates an empty file. */
export const PIPE_URI = 'content://cloud/document/1';

export const Paths = { cache: { uri: 'file:///cache' } };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class Path {
  uri: string;
  name: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return files.has(this.uri) || [...directories].some((uri) => uri.startsWith(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const collection of [files, directories]) {
      for (const uri of collection.keys()) if (uri.startsWith(this.uri)) collection.delete(uri);
    }
  }
}

export class Directory extends Path {
  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    directories.add(this.uri);
  }

  list() {
    return [...directories]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new Directory(uri));
  }
}

export class File extends Path {
  static pickFileAsync = jest.fn();

  get size() {
    return files.get(this.uri).length;
  }

  create() {
    files.set(this.uri, []);
  }

  write(bytes: Uint8Array) {
    files.set(this.uri, [...bytes]);
  }

  async bytes() {
    return Uint8Array.from(files.get(this.uri));
  }

  async copy(destination: File) {
    files.set(destination.uri, this.uri === PIPE_URI ? [] : [...files.get(this.uri)]);
  }

  open(mode: string) {
    const content = this.uri === PIPE_URI ? [] : files.get(this.uri);
    openUris.add(this.uri);
    const handle = {
      offset: 0,
      readBytes(length: number) {
        if (mode === FileMode.WriteOnly) throw new Error('file is open write-only');
        return Uint8Array.from(content.slice(handle.offset, (handle.offset += length)));
      },
      writeBytes(bytes: Uint8Array) {
        if (mode === FileMode.ReadOnly) throw new Error('file is open read-only');
        content.push(...bytes);
      },
      close: () => openUris.delete(this.uri),
    };
    return handle;
  }
}
