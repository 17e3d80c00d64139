import { useRef } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

// The caller shows its own failed state in place of the library's English error page.
const renderError = () => <View />;

/** Calls at most one of `onReturn` and `onError`, once. Mount it again to retry. */
export function WebPage({ url, returnUrl, onReturn, onLoad, onError }) {
  const hasEnded = useRef(false);

  function endWith(callback) {
    if (!hasEnded.current) {
      hasEnded.current = true;
      callback?.();
    }
  }

  /** Returns whether the WebView may load `request.url`. */
  function handleNavigation(request) {
    const isReturn = Boolean(returnUrl) && request.url.startsWith(returnUrl);
    if (isReturn) {
      endWith(onReturn);
    }
    return !isReturn;
  }

  const handleError = () => endWith(onError);

  return (
    <WebView
      source={{ uri: url }}
      // Keeps one customer's bank cookies from the next.
      incognito
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not ask before a form's POST.
      onLoadStart={({ nativeEvent }) => handleNavigation(nativeEvent)}
      onLoad={() => !hasEnded.current && onLoad?.()}
      onError={handleError}
      // A 4xx page explains itself, such as a form with a wrong code.
      onHttpError={({ nativeEvent }) =>
        nativeEvent.statusCode >= 500 && handleError()
      }
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
      renderError={renderError}
    />
  );
}
