import { useEffect } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/**
 * An iframe in place of the WebView. A page cannot observe a cross-origin frame's navigation, so
 * the sandbox's pages post `{navigateTo: url}` to their parent before they leave.
 */
export function WebPage({ url, returnUrl, onReturn, onLoad }) {
  useEffect(() => {
    function handleMessage({ data }) {
      if (returnUrl && data?.navigateTo?.startsWith(returnUrl)) {
        onReturn();
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return (
    <iframe title="Web page" src={url} onLoad={onLoad} style={FRAME_STYLE} />
  );
}
