import { expect } from '@playwright/test';

import { button, inspect, test } from './support';

test('the sample farm’s screens open without a fault', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try a sample farm').click();
  await button(page, 'Load').click();
  await button(page, /^Unlock Pro/).click();
  await button(page, /^Amira/).click();
  await expect(button(page, 'Add weight')).toBeVisible();
  const horse = new URL(page.url()).pathname.split('/').at(-1);

  async function look(name: string) {
    await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expect(page.getByText('This could not be shown')).toHaveCount(0);
    await inspect(page, `tour-${name}`);
  }

  await look('horse');
  for (const section of ['Feeding plan', 'Breeding', 'Photos', 'Production']) {
    await button(page, new RegExp(`^${section}`)).click();
    await look(section);
    await button(page, 'Back').click();
  }
  await page.goto('/operations');
  await look('operations');
  await button(page, /^Ewe lambs/).click();
  await look('group');
  const group = new URL(page.url()).pathname;

  const paths = {
    weigh: `${group}/weigh`,
    growth: `${group}/growth`,
    select: `${group}/select`,
    targets: `/feeding/targets?animalId=${horse}`,
    feeds: '/feeds',
    schedule: '/schedule',
    task: '/schedule/task',
    settings: '/settings',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await look(name);
  }
});
