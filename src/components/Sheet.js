import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { createContext, memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { useBottomMargin } from '../hooks/useInsets';
import { AppText } from './AppText';
import { RowGroup } from './Card';
import { OptionRow } from './SettingRow';
import { hideValidationToast } from './Toast';
import { Touchable } from './Touchable';

const FULL_HEIGHT = ['100%'];

export const InsideSheetContext = createContext(false);

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <Touchable label={t('actions.close')} onPress={() => close()}>
      <View style={styles.handle} />
    </Touchable>
  );
}

/**
 * An update that commits as the library removes a sheet's portal adds that portal again, where it
 * would stay as an invisible modal. `Container` renders nothing after `markDismissed`.
 */
function createPortalGuard() {
  let isDismissed = false;
  return {
    Container: ({ children }) => (isDismissed ? null : children),
    markDismissed() {
      isDismissed = true;
    },
  };
}

function PresentedSheet({
  isOpen,
  onDismiss,
  title,
  headerEnd,
  footer,
  isFullHeight = false,
  children,
}) {
  const modalRef = useRef(null);
  const [portalGuard] = useState(createPortalGuard);
  const topInset = useSafeAreaInsets().top + spacing.gutter;
  const paddingBottom = useBottomMargin() + spacing.smallGap;
  // The library sizes a sheet by its scrolling content, so that content reserves the footer's height.
  const footerHeight = spacing.gap + sizes.button + paddingBottom;

  useEffect(() => {
    const modal = modalRef.current;
    // A closing sheet must not blur the autofocused field of a screen that it has just opened.
    if (isOpen || Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    if (!isOpen) {
      modal.dismiss();
      return undefined;
    }
    hideValidationToast();
    modal.present();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        modal.dismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      containerComponent={portalGuard.Container}
      handleComponent={Handle}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={topInset}
      onDismiss={() => {
        portalGuard.markDismissed();
        onDismiss();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={() => modalRef.current.dismiss()}
          style={[
            styles.content,
            {
              paddingBottom: footer
                ? footerHeight + spacing.gap
                : paddingBottom,
            },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {headerEnd}
          </View>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            { height: footerHeight, marginTop: -footerHeight },
          ]}
        >
          {footer}
        </View>
      )}
    </BottomSheetModal>
  );
}

// A closing sheet ignores new props, so that its content does not change as it slides away.
const StableSheet = memo(
  PresentedSheet,
  (previous, next) => !previous.isOpen && !next.isOpen,
);

/**
 * A bottom sheet that fits its content, or with `isFullHeight` the screen. The children mount on
 * each opening, at the navigation root: they see the app's contexts but not the screen's.
 * `footer` is one Button that stays in view while the children scroll.
 */
export function Sheet({ isOpen, onClose, ...sheetProps }) {
  const [isMounted, setIsMounted] = useState(isOpen);
  // Each opening gets a new modal, also when the previous one is still closing.
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (opening.isOpen !== isOpen) {
    setOpening({ isOpen, count: opening.count + Number(isOpen) });
    setIsMounted(true);
  }
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { ...opening, onClose };
  });

  function handleDismiss() {
    if (latest.current.count === opening.count) {
      setIsMounted(false);
      if (latest.current.isOpen) {
        latest.current.onClose();
      }
    }
  }

  return isMounted ? (
    <StableSheet
      key={opening.count}
      isOpen={isOpen}
      onDismiss={handleDismiss}
      {...sheetProps}
    />
  ) : null;
}

/** A sheet for choosing one of `options`, each `{value, title, hint?, icon?}`. */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={String(optionValue)}
            {...option}
            isSelected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.gap },
  header: {
    minHeight: 40,
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.gap,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.page,
  },
});
