import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from './adapters';

/** Runs a synchronous file operation so that its exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const files: Files = {
  async read(path) {
    const file = new File(Paths.document, path);
    return file.exists ? await file.text() : undefined;
  },
  write: (path, text) =>
    runAsync(() => {
      const file = new File(Paths.document, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    }),
  list: (path) =>
    runAsync(() => {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((item) => `${path}/${item.name}`) : [];
    }),
  remove: (path) =>
    runAsync(() => {
      const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
      if (exists) (isDirectory ? new Directory(Paths.document, path) : new File(Paths.document, path)).delete();
    }),
};
