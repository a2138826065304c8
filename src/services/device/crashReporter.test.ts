// Sentry starts 5-second intervals at import and at each `init`, which outlast these tests.
import '../../../test/support/unrefIntervals';
import { addBreadcrumb, captureException, close, flush, setUser } from '@sentry/react-native';
import axios from 'axios';
import { createServer, type Server } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listenOnFreePort } from '../../../test/support/listenOnFreePort';
import { ApiError } from '../api/ApiError';
import { reportError, startCrashReporter } from './crashReporter';

const PRIVATE_TEXT = 'meet-me-at-nine';

let sentryServer: Server;
let envelopes: string[];
let isReachable: boolean;

// React Native's fetch needs a phone, so the SDK's transport reaches the server through Node.
globalThis.fetch = async (url, options) => {
  const { status } = await axios.post(url as string, options?.body, { adapter: 'http' });
  return { status, headers: new Headers() } as Response;
};

function startWithDsn(sentryDsn: string | undefined): void {
  // In development the SDK also asks the Metro server to symbolicate each event.
  Object.assign(globalThis, { __DEV__: false });
  startCrashReporter({ version: '1.2.3', extra: { sentryDsn } });
}

async function flushEnvelopes(): Promise<string> {
  await flush();
  return envelopes.join('\n');
}

it('sends nothing without a DSN', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  startWithDsn(undefined);

  reportError(new Error('Render failed.'));
  await flush();

  expect(fetchSpy).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeEach(async () => {
    envelopes = [];
    isReachable = true;
    sentryServer = createServer((request, response) => {
      if (!isReachable) return void request.destroy();
      void readText(request).then((envelope) => {
        envelopes.push(envelope);
        response.writeHead(200, { Connection: 'close' }).end();
      });
    });
    startWithDsn(`http://key@127.0.0.1:${await listenOnFreePort(sentryServer)}/1`);
  });

  afterEach(async () => {
    await close();
    sentryServer.close();
  });

  it('sends one event with the error type, stack and release', async () => {
    reportError(new RangeError('Render failed.'));

    const [, itemHeader, event, ...otherItems] = (await flushEnvelopes()).split('\n');

    expect(JSON.parse(itemHeader ?? '')).toMatchObject({ type: 'event' });
    expect(JSON.parse(event ?? '')).toMatchObject({
      release: 'quindi@1.2.3',
      exception: { values: [{ type: 'RangeError' }] },
      sdk: { settings: { infer_ip: 'never' } },
    });
    expect(event).toMatch(/"frames":\[.*"lineno":\d+/);
    expect(otherItems).toEqual([]);
  });

  it('sends the code of an API error', async () => {
    reportError(new ApiError('not_found', 'No such thread.'));

    expect(await flushEnvelopes()).toContain('"apiErrorCode":"not_found"');
  });

  it.each<[string, () => void]>([
    ['an error message', () => reportError(new Error(`Cannot parse "${PRIVATE_TEXT}"`))],
    [
      'a URL in a multi-line message',
      () => reportError(new Error(`Load failed:\nhttps://example.com/media?sig=${PRIVATE_TEXT}`)),
    ],
    ['a cause', () => reportError(new Error('Send failed.', { cause: new Error(PRIVATE_TEXT) }))],
    ['a thrown object', () => captureException({ token: PRIVATE_TEXT })],
    ['a thrown string', () => captureException(PRIVATE_TEXT)],
    [
      'a breadcrumb',
      () => {
        addBreadcrumb({ category: 'xhr', data: { url: `/threads/search?q=${PRIVATE_TEXT}` } });
        reportError(new Error('Search failed.'));
      },
    ],
    [
      'the user',
      () => {
        setUser({ username: PRIVATE_TEXT });
        reportError(new Error('Render failed.'));
      },
    ],
  ])('omits private text in %s', async (_source, report) => {
    report();

    const payload = await flushEnvelopes();

    expect(payload).toContain('"exception"');
    expect(payload).not.toContain(PRIVATE_TEXT);
  });

  it('drops an event while Sentry is unreachable', async () => {
    isReachable = false;
    reportError(new RangeError('First failure.'));
    await flush();

    isReachable = true;
    reportError(new SyntaxError('Second failure.'));
    const payload = await flushEnvelopes();

    expect(payload).toContain('SyntaxError');
    expect(payload).not.toContain('RangeError');
  });
});
