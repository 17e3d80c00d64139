import BottomSheet, { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet } from '../../src/components/Sheet';

// The library's mock has no portal.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet'),
);

// Under Jest, the library's worklets report native modules that only a phone has.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

/** Calls `onCommit` after a render has committed and before its passive effects run. */
function SheetHost({ onCommit, ...sheetProps }) {
  useLayoutEffect(() => onCommit?.(), [onCommit]);
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <Sheet isOpen {...sheetProps} />
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

/** Returns the callback that the library calls when a swipe has moved the sheet off screen. */
async function findSwipeEndCallback() {
  await screen.findByRole('heading');
  return screen.UNSAFE_getByType(BottomSheet.type).props.onClose;
}

test('a swiped sheet is removed when an update commits at the same time', async () => {
  const onClose = jest.fn();
  render(<SheetHost title="First" onClose={onClose} />);
  const finishSwipe = await findSwipeEndCallback();

  screen.rerender(
    <SheetHost title="Second" onClose={onClose} onCommit={finishSwipe} />,
  );

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('heading')).toBeNull();
});
