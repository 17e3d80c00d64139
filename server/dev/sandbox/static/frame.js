/** What the card fields and the wallet sheet share: messages with the parent, and tokenization. */
export const settings = JSON.parse(document.body.dataset.settings);

export function postToParent(message) {
  parent.postMessage(message, settings.parentOrigin);
}

export function listenToParent(type, listener) {
  addEventListener('message', ({ source, origin, data }) => {
    if (
      source === parent &&
      origin === settings.parentOrigin &&
      data?.type === type
    ) {
      listener();
    }
  });
}

/** Returns `{token}`, `{code}` for a refused card, or `{}` when the request failed. */
export async function createToken(card) {
  try {
    const response = await fetch('/v1/tokens', {
      method: 'POST',
      headers: { Authorization: `Bearer ${settings.key}` },
      body: JSON.stringify(card),
    });
    return await response.json();
  } catch {
    return {};
  }
}
