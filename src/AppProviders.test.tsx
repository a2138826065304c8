import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../test/support';

it('reports a render error to the crash reporter', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed.');
  const reportError = jest.fn();
  function FailingScreen(): never {
    throw error;
  }
  await renderWithProviders(<></>, { services: { reportError } });

  screen.rerender(<FailingScreen />);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(reportError.mock.lastCall).toContain(error);
});
