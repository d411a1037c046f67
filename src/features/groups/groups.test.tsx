import { fill, launchApp, press, see } from '@test/app';
import { saveOne } from '@test/database';
import { fireEvent, screen } from '@testing-library/react-native';

import { storedEntitlement } from '@/db/localValues';
import { healthEvents, measurements } from '@/db/tables/health';
import { FIRST_OPERATION_ID } from '@/domain/vocabulary';

test('a keeper fills a group from a tag range, treats it in one entry and weighs it', async () => {
  const database = await launchApp();
  await storedEntitlement.set(database.db, { isPro: true, verifiedAt: 0 });
  await saveOne(database, 'group', { name: 'Ewes', species: 'ungulate', operationId: FIRST_OPERATION_ID });
  await press(/Operations/, 'tab');
  await press(/Ewes/);
  await press('From a tag range');
  await fill('First ear tag', 'DE 001');
  await fill('Number of animals', '3');
  await press('Save');
  await see('3 animals');

  await press('Treat');
  await see('3 of 3');
  await fill('Title', 'Drench');
  await press('Save');
  await see('Drench');
  expect(screen.queryByLabelText('Title')).toBeNull();
  const events = await database.db.select().from(healthEvents);
  expect(events.map(({ memberIds }) => memberIds.length)).toEqual([3]);

  await press('Weigh day');
  await see('DE 001');
  await fill('Weight', '44');
  await press('Save');
  await see('DE 002');
  await see('1 of 3');
  await fill('Type or scan a tag', 'de001');
  fireEvent(screen.getByLabelText('Type or scan a tag'), 'submitEditing');
  await see('DE 001');
  await fill('Weight', '450');
  await press('Save');
  await press('Save anyway');
  await see(/^Scan the next tag/);
  expect(await database.db.select().from(measurements)).toMatchObject([{ value: 450 }]);

  await press('Back');
  await press('Growth');
  await see('Median');
  await press('Sample weight');
  await fill('Mean weight', '1.9');
  await fill('Number of animals', '10');
  await press('Save');
  await see(/^1\.9 (kg|lb)$/);
});
