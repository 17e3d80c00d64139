import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { AppText, Caption } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { OfflineBar } from './OfflineBar';

/** The gradient panel at the top of a screen; with `style={{flex: 1}}` it is the whole screen. */
export function HeaderSurface({
  gradient = gradients.dark,
  radius = radii.tabHeader,
  hasCircle = true,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const frame = {
    paddingTop: Math.max(insets.top, spacing.gap) + 4,
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
    backgroundColor: gradient[1],
  };
  return (
    <View style={[styles.surface, frame, style]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient colors={gradient} />
      {hasCircle && <View style={styles.circle} />}
      <OfflineBar />
      {children}
    </View>
  );
}

/** The header of a tab: a large title, `actions` at the end, and `children` below. */
export function TabHeader({ title, actions, children }) {
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="tabTitle"
          color={colors.white}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}

/** A back or close button, a centred title, and one optional `action`. */
export function HeaderBar({ title, action, isModal = false, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        variant="white"
        icon={isModal ? 'close' : 'chevron-left'}
        label={t(isModal ? 'actions.close' : 'actions.back')}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
      />
      <AppText
        role="heading"
        variant="title"
        color={colors.white}
        isCentered
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The header of a pushed screen. `children` are centred below the bar. */
export function ScreenHeader({ children, ...barProps }) {
  return (
    <HeaderSurface radius={radii.innerHeader} hasCircle={false}>
      <HeaderBar {...barProps} />
      {children ? <View style={styles.summary}>{children}</View> : null}
    </HeaderSurface>
  );
}

/** A status `pill` beside a line of text, below the amount in a ScreenHeader. */
export function HeaderStatus({ pill, children }) {
  return (
    <View aria-live="polite" style={styles.status}>
      {pill}
      <Caption color={colors.textOnDark}>{children}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    gap: spacing.gap,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -100,
    end: -90,
    width: 240,
    height: 240,
    borderRadius: radii.pill,
    backgroundColor: colors.headerCircle,
    pointerEvents: 'none',
  },
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
  summary: { alignItems: 'center', gap: 4, paddingBottom: 4 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.smallGap,
  },
});
