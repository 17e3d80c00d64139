import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../api/account';
import { useAdapters } from '../../hooks/useAdapters';
import { playHaptic } from '../../utils/haptics';

/**
 * Runs the contactless reader while `isEnabled`, and opens Payment with the token that it collects.
 * `status` is 'preparing', a progress status of `CardEntry.collectTap`, or its failed outcome.
 */
export function useTapCollection(draft, isEnabled) {
  const navigation = useNavigation();
  const { cardEntry } = useAdapters();
  // A refetched account must not restart the reader.
  const processor = useRef(useAccount().processor).current;
  const [status, setStatus] = useState('preparing');
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    let isCurrent = true;

    function handleProgress(progressStatus) {
      setStatus(progressStatus);
      if (progressStatus === 'processing') {
        playHaptic('success');
      }
    }

    function handleResult({ outcome, paymentToken }) {
      if (!isCurrent) {
        return;
      }
      if (outcome === 'collected') {
        navigation.replace('Payment', { draft, method: 'tap', paymentToken });
      } else {
        playHaptic('error');
        setStatus(outcome);
      }
    }

    setStatus('preparing');
    cardEntry
      .collectTap({
        processor,
        amountMinor: draft.totalMinor,
        currency: draft.currency,
        signal: controller.signal,
        onProgress: handleProgress,
      })
      .then(handleResult);

    // Nobody sees the amount while the app is in the background, so no card may be read then.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        controller.abort();
      }
    });
    return () => {
      isCurrent = false;
      subscription.remove();
      controller.abort();
    };
  }, [attemptNumber, cardEntry, draft, isEnabled, navigation, processor]);

  return { status, retryTap: () => setAttemptNumber(number => number + 1) };
}
