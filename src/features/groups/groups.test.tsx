import { fill, launchApp, press, see } from '@test/app';
import { saveOne } from '@test/database';
import { screen } from '@testing-library/react-native';

import { storedEntitlement } from '@/db/localValues';
import { healthEvents } from '@/db/tables/health';
import { FIRST_OPERATION_ID } from '@/domain/vocabulary';

test('a keeper fills a group from a tag range and treats it in one entry', async () => {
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
});
