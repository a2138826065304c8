import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders, reportConnectivity, server } from '../../test/support';
import { OfflineBanner } from '../components/OfflineBanner';
import { request } from './api/client';

const findBanner = () => screen.findByText(/You’re offline/);

async function waitForBannerToClear(): Promise<void> {
  await waitFor(() => expect(screen.queryByText(/You’re offline/)).toBeNull());
}

describe('signed out', () => {
  beforeEach(async () => {
    await renderWithProviders(<OfflineBanner />, { account: null });
  });

  it('clears the banner after a successful request although the phone reports offline', async () => {
    reportConnectivity(false);
    await findBanner();

    await request('get', '/interests');

    await waitForBannerToClear();
    expect(server.getRequests('get', '/health')).toEqual([]);
  });

  it('shows the banner while the server is unreachable, and clears it without a tap', async () => {
    server.faults.isUnreachable = true;
    await expect(request('get', '/interests')).rejects.toMatchObject({ code: 'unreachable' });
    await findBanner();

    server.faults.isUnreachable = false;

    await waitForBannerToClear();
  });

  it('treats an error response as being online', async () => {
    server.reject('get', '/interests', 500, { code: 'internal_error' });
    reportConnectivity(false);

    await expect(request('get', '/interests')).rejects.toMatchObject({ code: 'internal_error' });

    await waitForBannerToClear();
  });

  it('does not treat a cancelled request as being offline', async () => {
    const controller = new AbortController();
    controller.abort();

    const response = request('get', '/interests', { signal: controller.signal });

    await expect(response).rejects.toMatchObject({ code: 'cancelled' });
    expect(onlineManager.isOnline()).toBe(true);
  });
});

it('clears the banner when a socket frame arrives', async () => {
  await renderWithProviders(<OfflineBanner />);
  Object.assign(server.faults, { isUnreachable: true, isSocketSilent: true });
  reportConnectivity(false);
  await findBanner();

  await server.emit({ type: 'pong' });

  expect(screen.queryByText(/You’re offline/)).toBeNull();
});
