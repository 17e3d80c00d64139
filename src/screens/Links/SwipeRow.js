import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/colors';
import { isRtl } from '../../constants/layout';

const APPEARANCES = {
  share: {
    icon: 'share-variant-outline',
    text: colors.white,
    fill: colors.ink,
  },
  duplicate: { icon: 'content-duplicate', text: colors.ink, fill: colors.gold },
  void: { icon: 'cancel', text: colors.white, fill: colors.error },
  delete: { icon: 'trash-can-outline', text: colors.white, fill: colors.error },
};

/** React Native's own Pressable would also fire at the end of a swipe. */
function GesturePressable({ style, children, ...pressableProps }) {
  return (
    <Pressable role="button" {...pressableProps}>
      {({ pressed }) => (
        <View style={style}>
          {children}
          {pressed && <View style={styles.pressedOverlay} />}
        </View>
      )}
    </Pressable>
  );
}

function ActionButton({ action, onPress }) {
  const { icon, text, fill } = APPEARANCES[action.name];
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: fill }]}
    >
      {({ pressed }) => (
        <>
          <Icon name={icon} color={text} />
          <AppText variant="pill" color={text} numberOfLines={1}>
            {action.label}
          </AppText>
          {pressed && <View style={styles.pressedOverlay} />}
        </>
      )}
    </Pressable>
  );
}

/**
 * A ListRow whose `actions` appear on a swipe, and are also its accessibility actions.
 *
 * @param {object} props
 * @param {string} props.id The record's id; the list recycles a row for other records.
 * @param {{name: keyof APPEARANCES, label: string, run(): void}[]} props.actions
 * @param {import('react').RefObject} props.openRowRef Shared by a list, so that one row is open.
 */
export function SwipeRow({ id, actions, openRowRef, ...rowProps }) {
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    swipeableRef.current.reset();
    setIsOpen(false);
  }, [id, actions.length]);

  function handleOpen() {
    if (openRowRef.current !== swipeableRef) {
      openRowRef.current?.current?.close();
    }
    openRowRef.current = swipeableRef;
    setIsOpen(true);
  }

  const renderActions = () => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(action => (
        <ActionButton
          key={action.name}
          action={action}
          onPress={() => {
            swipeableRef.current.close();
            action.run();
          }}
        />
      ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      // The sides are physical, and the actions belong at the end of the row.
      renderLeftActions={isRtl ? renderActions : undefined}
      renderRightActions={isRtl ? undefined : renderActions}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={handleOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <ListRow
        as={GesturePressable}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        {...rowProps}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 72,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  // An overlay, because a translucent row would show the actions behind it.
  pressedOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.goldSurfaceOnDark,
  },
});
