import { act, screen, userEvent } from '@testing-library/react-native';
import { fill, launchApp, press, see } from '@test/app';
import { saveOne } from '@test/database';

it('refuses a quantity of 0, then logs milk and shows its total', async () => {
  const database = await launchApp();
  await act(() => saveOne(database, 'animal', { name: 'Berta', species: 'ungulate' }));
  await userEvent.press((await see('Berta'))[0]!);
  await press(/Production/);
  await press('Add entry');
  await fill('Quantity', '0');
  await press('Save');
  await see('Enter a number greater than 0.');
  await fill('Quantity', '12,5');
  await press('4', 'radio');
  await press('Save');
  await see('Quality 4 of 5');
  await see('Milk, last 30 days');
  expect(screen.getAllByText('12.5 L')).toHaveLength(2);
});
