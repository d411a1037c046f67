import { screen, waitFor } from '@testing-library/react-native';

import { previewStore } from '@/services/entitlements/previewStore';
import { fill, launchApp, PATIENT, press, see } from '@test/app';

afterEach(() => jest.restoreAllMocks());

async function addDog(name: string, opener: string) {
  await press(opener);
  await fill('Name', name);
  await press('Dog', 'radio');
  await press('Save');
}

test('the blocked animal outlasts each setback at the store, and is saved once Pro is bought', async () => {
  jest
    .spyOn(previewStore, 'purchase')
    .mockResolvedValueOnce('failed')
    .mockResolvedValueOnce('pending')
    .mockRejectedValueOnce(new Error('offline'));
  const { db } = await launchApp();
  const names = async () => (await db.rows('select name from animal order by name', [])).flat();
  await addDog('Bello', 'Add your first animal');
  await see('Add weight');
  await press('Back');
  await addDog('Rex', 'Add animal');
  await see('Preview store: no payment is taken.');

  await press('Restore purchase');
  await see('No earlier purchase was found.');
  await press('Back');
  await waitFor(() => expect(screen.queryByText('Unlock Pro')).toBeNull(), PATIENT);
  expect(screen.getByLabelText('Name').props.value).toBe('Rex');

  await press('Save');
  for (const message of [/did not complete/, /waiting for approval/, /could not be reached/]) {
    await press('Unlock Pro');
    await see(message);
  }
  expect(await names()).toEqual(['Bello']);

  await press('Try again');
  await see('Add weight');
  expect(await names()).toEqual(['Bello', 'Rex']);
});

test('Pro is unlocked from Settings, which then says so', async () => {
  await launchApp();
  await press('Settings', 'tab');
  await press(/Buy Pro/);
  await press('Unlock Pro');
  await see('Pro is active');
  expect(screen.queryByText('Unlock Pro')).toBeNull();
});
