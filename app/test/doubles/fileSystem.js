import { phone } from './phone';

export const Paths = { cache: 'file:///cache' };

export class File {
  constructor(...segments) {
    this.uri = segments.join('/');
  }

  create({ overwrite }) {
    if (phone.files.has(this.uri) && !overwrite)
      throw new Error(`A file exists at uri=${this.uri}`);
    this.write(new Uint8Array());
  }

  write(content) {
    phone.files.set(this.uri, content);
  }
}

const listFileUris = (directoryUri) =>
  [...phone.files.keys()].filter((uri) => uri.startsWith(directoryUri));

export class Directory {
  constructor(...segments) {
    this.uri = `${segments.join('/')}/`;
  }

  get exists() {
    return listFileUris(this.uri).length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`No directory exists at uri=${this.uri}`);
    for (const uri of listFileUris(this.uri)) phone.files.delete(uri);
  }
}
