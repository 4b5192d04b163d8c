import { phone } from "./phone";

export class File {
  readonly uri: string;
  constructor(
    folder: { uri: string },
    readonly name: string,
  ) {
    this.uri = folder.uri + name;
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  create = () => this.write("");
  delete = () => phone.files.delete(this.uri);
  textSync = () => phone.files.get(this.uri)!.slice();
  write(text: string) {
    // The file is emptied before it is written.
    phone.files.set(this.uri, phone.diskFull ? "" : text);
    if (phone.diskFull) throw new Error("No space left on device");
  }
}

const folder = (uri: string) => ({
  uri,
  list: () =>
    [...phone.files.keys()].flatMap((path) => (path.startsWith(uri) ? new File({ uri }, path.slice(uri.length)) : [])),
});

export const Paths = { cache: folder("cache/"), document: folder("documents/") };
