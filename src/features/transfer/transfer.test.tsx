import { launchApp, press, see } from '@test/app';
import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { findRecord } from '@/db/find';
import { userFiles } from '@/services/files/userFiles';
import { photoFiles } from '@/services/photos/files';

jest.mock('@/services/files/userFiles', () => ({ userFiles: { pick: jest.fn(), share: jest.fn() } }));
jest.mock('@/services/photos/files', () => jest.requireActual('@test/photoFiles'));

/** Every later version must open this file, so it is never written again. */
const FORMAT_1 = readFileSync('test/fixtures/format-1.petbackup');

const willPick = (bytes: Uint8Array) =>
  jest.mocked(userFiles.pick).mockResolvedValueOnce({
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    release: () => undefined,
  });

test('a keeper on the free tier restores a format 1 backup, exports weights and backs up', async () => {
  const shared: [name: string, text: string][] = [];
  jest.mocked(userFiles.share).mockImplementation(async (name, _type, fill) => {
    const pieces: Uint8Array[] = [];
    await fill((bytes) => pieces.push(bytes));
    shared.push([name, Buffer.concat(pieces).toString()]);
  });
  const { db } = await launchApp();
  await press(/Settings/, 'tab');

  willPick(FORMAT_1.subarray(0, -1));
  await press(/Restore backup/);
  await see(/damaged or incomplete/);
  expect(await findRecord(db, 'animal', 'a')).toBeNull();

  willPick(FORMAT_1);
  await press(/Restore backup/);
  await see('Restored. Records: 4, photos: 1.');
  expect(await findRecord(db, 'animal', 'a')).toMatchObject({ name: 'Bärbel', weightKg: 61.25 });
  expect(await photoFiles.list()).toEqual(['baerbel.jpg']);

  await press(/Export as CSV/);
  await press('Weights');
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared[0]).toEqual([
    expect.stringMatching(/^Weights-[\d-]{10}\.csv$/),
    expect.stringContaining('2026-05-01,Bärbel,,a,,61.25,kg'),
  ]);

  await press(/Animals/, 'tab');
  await press(/Time for a backup/);
  await press(/Create backup/);
  await see(/^Last backup: /);
  expect(shared[1]?.[0]).toMatch(/\.petbackup$/);
  await press(/Animals/, 'tab');
  await see('Bärbel');
  await waitFor(() => expect(screen.queryByText('Time for a backup')).toBeNull());
});
