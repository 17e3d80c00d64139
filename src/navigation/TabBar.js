import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, gradients } from '../constants/colors';
import { radii, sizes } from '../constants/layout';
import { useBottomMargin } from '../hooks/useInsets';

const TAB_ICONS = {
  Charge: 'dialpad',
  Links: 'link-variant',
  Transactions: 'swap-vertical',
  Customers: 'account-multiple-outline',
  More: 'dots-horizontal',
};

function Tab({ name, isActive, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      label={t(name === 'Links' ? 'tabs.LinksFull' : `tabs.${name}`)}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconFrame}>
        {isActive && <Gradient colors={gradients.gold} />}
        <Icon
          name={TAB_ICONS[name]}
          color={isActive ? colors.ink : colors.tabInactive}
        />
      </View>
      <AppText
        variant="tabLabel"
        color={isActive ? colors.goldOnDark : colors.tabInactive}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const bottom = useBottomMargin();
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          isActive={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: 14,
    end: 14,
    height: sizes.tabBar,
    paddingHorizontal: 8,
    borderRadius: radii.pill,
    flexDirection: 'row',
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconFrame: {
    width: 46,
    height: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
