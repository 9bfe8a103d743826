import { CanceledError } from 'axios';
import { httpClient, requestFile, requestJson } from '../src/api/transport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Installs an adapter whose requests end only when they are aborted. */
function mockUnresponsiveServer() {
  const adapter = jest.fn(
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new CanceledError()))),
  );
  httpClient.defaults.adapter = adapter;
  return adapter;
}

it('times out after 15 seconds without a response', async () => {
  mockUnresponsiveServer();
  const result = requestJson({ url: '/health' }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toMatchObject({ code: 'timeout' });
});

it.each(['onUploadProgress', 'onDownloadProgress'])('restarts the timeout after %s', async (listener) => {
  const adapter = mockUnresponsiveServer();
  void requestFile({ url: '/file' });
  await jest.advanceTimersByTimeAsync(10_000);
  const [config] = adapter.mock.lastCall;
  config[listener]();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(config.signal.aborted).toBe(false);
});
