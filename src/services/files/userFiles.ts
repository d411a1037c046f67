import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { UserFiles } from './types';

export const userFiles: UserFiles = {
  async pick() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    const handle = copy.open();
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      release() {
        handle.close();
        copy.delete();
      },
    };
  },

  async share(name, mimeType, fill) {
    // The receiving app may read a file after the sheet has closed, so it stays until the next one.
    const folder = new Directory(Paths.cache, 'outgoing');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    const handle = file.open();
    try {
      await fill((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType });
  },
};
