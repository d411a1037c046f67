import { launchApp, press, see } from '@test/app';

import { toIsoDate } from '@/domain/dates';
import { listGroups } from '@/features/groups/queries';

test('a newcomer on the free tier loads the sample farm through the preview store', async () => {
  const { db } = await launchApp();
  await press('Try a sample farm');
  await press('Load');
  await press(/^Unlock Pro/);
  await see('Bella');
  expect(await listGroups(db, toIsoDate(Date.now()))).toMatchObject([
    { name: 'Ewe lambs', named: 24 },
    { name: 'Hens', unnamed: 60 },
  ]);
});
