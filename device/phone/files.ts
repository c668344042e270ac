import { Directory, File, Paths } from "expo-file-system";

import type { Files } from "../devices";

export const fileAt = (path: string): File => new File(Paths.document, path);

export const phoneFiles: Files = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : undefined;
  },
  // A write can be cut short, so the contents take their real name only once they are whole.
  async write(path, contents) {
    const [unfinished, file] = [fileAt("unfinished-write"), fileAt(path)];
    unfinished.create({ overwrite: true });
    unfinished.write(contents);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    unfinished.moveSync(file, { overwrite: true });
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) {
      file.delete();
    }
  },
  async removeFolder(path) {
    const folder = new Directory(Paths.document, path);
    if (folder.exists) {
      folder.delete();
    }
  },
  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async uri(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : undefined;
  },
};
