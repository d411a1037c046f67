import { screen, userEvent } from '@testing-library/react-native';
import { fill, launchApp, press, see } from '@test/app';
import { saveOne } from '@test/database';

import { findAnimal } from '@/features/animals/queries';
import { pickPhoto } from '@/services/photos/pick';

jest.mock('@/services/photos/files', () => jest.requireActual('@test/photoFiles'));
jest.mock('@/services/photos/pick');

test('a photo gets a caption, becomes the profile photo, is deleted and comes back', async () => {
  const database = await launchApp();
  const { id } = await saveOne(database, 'animal', { name: 'Mia', species: 'cat' });
  const profileFile = async () => (await findAnimal(database.db, id))?.photoFile;
  await press(/^Mia/);
  await press(/^Photos/);

  jest.mocked(pickPhoto).mockResolvedValueOnce('denied').mockResolvedValueOnce({ fileName: 'lost.jpg' });
  await press('Add photo');
  await press('Take a photo');
  await see('No access to the camera');
  await press('Cancel');
  await press('Add photo');
  await press('Choose from library');
  await press(/^Not on this device/);
  await fill('Caption', 'In the garden');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Use as profile photo' }));
  await press('Save');
  await see('Profile photo');
  expect(await profileFile()).toBe('lost.jpg');

  await press(/In the garden/);
  await press('Delete');
  await see('No photos yet');
  expect(await profileFile()).toBeNull();
  await press('Undo');
  await see('In the garden');
  expect(await profileFile()).toBe('lost.jpg');
});
