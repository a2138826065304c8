import { useQuery } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders, server } from '../../test/support';
import { Text } from '../design-system';
import { request } from '../services/api/client';
import { QueryState } from './QueryState';

function HealthStatus() {
  const query = useQuery({ queryKey: ['health'], queryFn: () => request('get', '/health') });
  return (
    <QueryState query={query} skeleton={null} notFound={<Text>Gone</Text>}>
      {({ status }) => <Text>{status}</Text>}
    </QueryState>
  );
}

it('shows the cause of a failure, and the content after a retry', async () => {
  server.reject('get', '/health', 500, { code: 'internal_error' });
  await renderWithProviders(<HealthStatus />);
  await screen.findByText(/went wrong on our side/);
  server.respond('get', '/health', { status: 'ok' });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('ok')).toBeOnTheScreen();
});

it('replaces cached content when a refetch answers not_found', async () => {
  await renderWithProviders(<HealthStatus />);
  await screen.findByText('ok');
  server.reject('get', '/health', 404, { code: 'not_found' });

  await server.emit({ type: 'ready' });

  expect(await screen.findByText('Gone')).toBeOnTheScreen();
});
