import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './types';

/** Looked up on each use, because iOS moves the documents folder when it updates the app. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const fileNamed = (name: string) => new File(folder(), name);

function existing(name: string): File | null {
  const file = fileNamed(name);
  return file.exists ? file : null;
}

export const photoFiles: PhotoFiles = {
  adopt: (name, temporaryUri) => new File(temporaryUri).move(fileNamed(name)),
  write: async (name, bytes) => fileNamed(name).write(bytes),
  read: async (name) => existing(name)?.bytes() ?? null,
  uri: async (name) => existing(name)?.uri ?? null,
  remove: async (name) => existing(name)?.delete(),
  list: async () =>
    folder()
      .list()
      .map(({ name }) => name),
};
