import { act, render, screen } from '@testing-library/react-native';
import { usePdfReader } from './use-pdf-reader';

const mockPostMessage = jest.fn();
jest.mock('./reader-script.generated', () => ({ readerScript: 'READER' }), { virtual: true });
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return createElement('WebView', props);
    },
  };
});

const webView = () => screen.UNSAFE_queryByType('WebView');
const pageSays = (reply) =>
  act(async () => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(reply) } }));

async function startReading(bytes = new Uint8Array([1])) {
  const onRender = jest.fn();
  function Host() {
    const reader = usePdfReader();
    onRender(reader);
    return reader.host;
  }
  render(<Host />);
  expect(webView()).toBeNull();
  const [{ read }] = onRender.mock.lastCall;
  let outcome;
  await act(async () => {
    outcome = read(bytes).catch((error) => error);
  });
  return { outcome };
}

afterEach(() => {
  mockPostMessage.mockClear();
  jest.useRealTimers();
});

it('sends the whole file once the page is ready, and takes the page down after', async () => {
  const bytes = Uint8Array.from({ length: 1_200_000 }, (_, index) => index % 251);
  const { outcome } = await startReading(bytes);
  expect(mockPostMessage).not.toHaveBeenCalled();

  await pageSays('ready');
  const pieces = mockPostMessage.mock.calls.map(([message]) => JSON.parse(message));
  expect(pieces.map(({ offset }) => offset)).toEqual([0, 524_288, 1_048_576]);
  const received = Buffer.concat(pieces.map(({ base64 }) => Buffer.from(base64, 'base64')));
  expect(received.equals(Buffer.from(bytes))).toBe(true);

  await pageSays({ text: 'Bylaws' });
  expect(await outcome).toBe('Bylaws');
  expect(webView()).toBeNull();
});

it('shows a page that can reach nothing and go nowhere', async () => {
  await startReading();
  const { source, onShouldStartLoadWithRequest } = webView().props;
  expect(source).toEqual({ html: expect.stringMatching(/default-src 'none'.*<script>READER/) });
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  await pageSays({ text: '' });
});

it('passes on why a file cannot be read', async () => {
  const { outcome } = await startReading();
  await pageSays({ failure: 'password' });
  expect((await outcome).message).toMatch(/protected by a password/);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  'gives up after %s',
  async (event) => {
    const { outcome } = await startReading();
    await act(async () => webView().props[event]());
    expect((await outcome).reason).toBe('stalled');
  },
);

it('gives up on a page that never answers', async () => {
  jest.useFakeTimers();
  const { outcome } = await startReading();
  await act(() => jest.advanceTimersByTimeAsync(90_000));
  expect((await outcome).reason).toBe('stalled');
  expect(webView()).toBeNull();
});
