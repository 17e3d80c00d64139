import { render, screen } from '@testing-library/react-native';

import { WebPage } from '../../src/adapters/WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const RETURN_URL = 'https://api.example.com/p/1/attempts/';
const callbacks = {
  onReturn: jest.fn(),
  onLoad: jest.fn(),
  onError: jest.fn(),
};
let webView;

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <WebPage
      url="https://bank.example.com"
      returnUrl={RETURN_URL}
      {...callbacks}
    />,
  );
  webView = screen.root.props;
});

test('loads any other address', () => {
  expect(
    webView.onShouldStartLoadWithRequest({
      url: 'https://bank.example.com/code',
    }),
  ).toBe(true);
  expect(callbacks.onReturn).not.toHaveBeenCalled();
});

test('calls onReturn in place of loading the return address', () => {
  expect(webView.onShouldStartLoadWithRequest({ url: `${RETURN_URL}2` })).toBe(
    false,
  );
  expect(callbacks.onReturn).toHaveBeenCalledTimes(1);
});

test('calls onReturn once for a return that loads without asking', () => {
  webView.onLoadStart({ nativeEvent: { url: RETURN_URL } });
  webView.onLoadStart({ nativeEvent: { url: RETURN_URL } });

  expect(callbacks.onReturn).toHaveBeenCalledTimes(1);
});

test('ignores an error after the return', () => {
  webView.onShouldStartLoadWithRequest({ url: RETURN_URL });

  webView.onError();

  expect(callbacks.onError).not.toHaveBeenCalled();
});

test.each([
  [422, 0, 1],
  [503, 1, 0],
])(
  'status %i gives %i errors and %i loads',
  (statusCode, errorCount, loadCount) => {
    webView.onHttpError({ nativeEvent: { statusCode } });
    webView.onLoad();

    expect(callbacks.onError).toHaveBeenCalledTimes(errorCount);
    expect(callbacks.onLoad).toHaveBeenCalledTimes(loadCount);
  },
);
