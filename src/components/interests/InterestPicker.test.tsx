import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support';
import { INTERESTS } from '../../../test/support/factories';
import { InterestPicker } from './InterestPicker';

async function renderFullPicker() {
  const handleChange = jest.fn();
  await renderWithProviders(
    <InterestPicker selectedIds={[INTERESTS.jazz.id]} onChange={handleChange} maxCount={1} />,
  );
  await screen.findByRole('checkbox', { name: 'Jazz' });
  return handleChange;
}

it('explains the maximum instead of adding one more interest', async () => {
  const handleChange = await renderFullPicker();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Ramen' }));

  expect(screen.getByText(/You can pick up to 1/)).toBeOnTheScreen();
  expect(handleChange).not.toHaveBeenCalled();
});

it('shows only the interests that match the search', async () => {
  await renderFullPicker();

  fireEvent.changeText(screen.getByLabelText('Search interests'), 'climb');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Bouldering');
});
