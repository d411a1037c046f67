import { act, screen } from '@testing-library/react-native';

import { applyPreferences } from '@/i18n/locale';

import { fill, launchApp, PATIENT, press, see } from './app';

async function addDog(name: string, opener: string) {
  await press(opener);
  await fill('Name', name);
  await press('Dog', 'radio');
  await press('Save');
}

test('a second animal on the free tier opens the Paywall and is not saved', async () => {
  const { db } = await launchApp();
  await addDog('Bello', 'Add your first animal');
  await see('Add weight');
  await press('Back');
  await addDog('Rex', 'Add animal');
  await see(/Unlock Pro/);
  expect(await db.rows('select name from animal', [])).toEqual([['Bello']]);
});

test('50 °C is blocked at its field, and three weights make a chart with a trend', async () => {
  const { db } = await launchApp();
  await addDog('Bello', 'Add your first animal');
  await press('Add vitals');
  await fill('Temperature', '50');
  await press('Save');
  await see(/from 20 to 45 °C/);
  expect(await db.rows('select id from vitalReading', [])).toEqual([]);
  await press('Close');
  await press('Discard');

  for (const weight of ['10', '12', '14']) {
    await press('Add weight');
    await fill('Weight', weight);
    await press('Save');
    await see(`Weight · ${weight} kg`);
  }
  await press(/^Measurements/);
  expect(await screen.findByLabelText(/Weight: 3 points/, {}, PATIENT)).toBeTruthy();
  expect(await see('12 kg')).toHaveLength(2);
});

test('editing a note in imperial leaves 4.25 kg as it was entered', async () => {
  const { db } = await launchApp();
  await addDog('Bello', 'Add your first animal');
  await press('Add weight');
  await fill('Weight', '4,25');
  await press('Save');
  await see('Weight · 4.25 kg');
  act(() => applyPreferences({ language: 'en', units: 'imperial' }));
  await press(/^Measurements/);
  await press(/9.37 lb/);
  await press('Add a note');
  await fill('Notes', 'After breakfast');
  await press('Save');
  await see('After breakfast');
  expect(await db.rows('select value, unit, notes from measurement', [])).toEqual([
    [4.25, 'kg', 'After breakfast'],
  ]);
});

test('German applies without a restart', async () => {
  await launchApp();
  await press('Settings', 'tab');
  await press('Deutsch', 'radio');
  await press('Tiere', 'tab');
  expect(await see('Erstes Tier anlegen')).toHaveLength(1);
});
