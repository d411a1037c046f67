import { fireEvent, screen } from '@testing-library/react-native';

import { fill, launchApp, PATIENT, press, see } from '../../../test/app';
import { saveOne } from '../../../test/database';

async function openPlan() {
  const database = await launchApp();
  await saveOne(database, 'animal', { name: 'Rex', species: 'dog' });
  await press(/^Rex/);
  await press(/Feeding plan/);
  await press('Add feed');
}

test('200 g twice a day of a feed with 20 g protein per 100 g shows 80 g against its target', async () => {
  await openPlan();
  await fill('Name', 'Kibble');
  await fill('Protein', '20');
  await fill('Amount', '0');
  await fill('Times per day', '2');
  await press('Save');
  await see('Enter a number greater than 0.');
  await fill('Amount', '200');
  await press('Save');
  await see('80 g');
  await see('400 g a day');

  await press('Set targets');
  await fill('Protein', '100');
  await press('Save');
  await see('Too little');
  const bar = await screen.findByLabelText('Protein · 80 g · 80 % of 100 g', {}, PATIENT);
  fireEvent(bar, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(
    bar.findAll(({ props }) => typeof props.d === 'string' && props.d.includes('160')).length,
  ).toBeGreaterThan(0);

  await press('Set targets');
  await fill('Weight', '34');
  await press('Fill in the targets');
  await press('Save');
  await see('113 % of 71 g');

  await press('Feed library');
  await see('Per 100 g: Protein 20 g');
}, 180_000);
