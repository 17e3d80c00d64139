import { useEffect } from 'react';

import { getSimulation } from '../standIns/simulation';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/**
 * An iframe in place of the WebView. A page cannot observe a cross-origin frame's navigation, so
 * the sandbox's pages post `{navigateTo: url}` to their parent before they leave. Nor can it observe
 * a load error, so the simulation decides that.
 */
export function WebPage({ url, returnUrl, onReturn, onLoad, onError }) {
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
    <iframe
      title="Web page"
      src={url}
      onLoad={() => (getSimulation().isWebPageReachable ? onLoad() : onError())}
      style={FRAME_STYLE}
    />
  );
}
