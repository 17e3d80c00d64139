import { useCallback, useEffect, useState } from 'react';

import { hasExpired, parseExpiry } from '../../utils/cards';
import { parseCardText } from './parseCardText';

// The expiry is small and often on the other side, so the scan does not wait long for it.
const EXPIRY_TIMEOUT_MS = 2500;

/** An expiry counts only once a number is known, and never carries over to another number. */
function mergeReading(card, { number = card.number, expiry }) {
  if (number !== card.number) {
    return { number, expiry };
  }
  return number && expiry && expiry !== card.expiry ? { number, expiry } : card;
}

/** Returns a handler for each frame's text, and calls `onScan({number, expiry?})` with the card. */
export function useCardRecognition(onScan) {
  const [card, setCard] = useState({});

  useEffect(() => {
    if (!card.number) {
      return undefined;
    }
    // A past date may be the "valid from" date, with the expiry still unread.
    const isComplete = card.expiry && !hasExpired(parseExpiry(card.expiry));
    const timer = setTimeout(
      () => onScan(card),
      isComplete ? 0 : EXPIRY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [card, onScan]);

  return useCallback(
    text => setCard(current => mergeReading(current, parseCardText(text))),
    [],
  );
}
