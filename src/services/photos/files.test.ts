import { photoFiles } from './files';

const mockDisk = { documents: 'file:///first', files: new Map<string, Uint8Array>() };

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    create() {}
    write(bytes: Uint8Array) {
      mockDisk.files.set(this.uri, bytes);
    }
  }
  const document = {
    get uri() {
      return mockDisk.documents;
    },
  };
  return { Directory: Entry, File: Entry, Paths: { document } };
});

test('a photo still loads after the documents folder has moved', async () => {
  await photoFiles.write('a.jpg', new Uint8Array([1]));
  mockDisk.documents = 'file:///second';
  mockDisk.files = new Map(
    [...mockDisk.files].map(([uri, bytes]) => [uri.replace('first', 'second'), bytes]),
  );
  expect(await photoFiles.uri('a.jpg')).toBe('file:///second/photos/a.jpg');
  expect(await photoFiles.uri('b.jpg')).toBeNull();
});
