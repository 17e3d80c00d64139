import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { OfflineBar } from '../../components/OfflineBar';
import { ScreenBody } from '../../components/Screen';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';

/** The cream page of the sign-in screens: a `mark`, a headline, a lead and the form. */
export function AuthLayout({ mark, headline, lead, children }) {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.page, { paddingTop }]}>
      <StatusBar barStyle="dark-content" />
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <ScreenBody contentStyle={styles.content}>
        <OfflineBar />
        <View style={styles.mark}>{mark}</View>
        <AppText role="heading" variant="headline">
          {headline}
        </AppText>
        <AppText
          variant="lead"
          color={colors.textSecondary}
          style={styles.lead}
        >
          {lead}
        </AppText>
        {children}
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.pageCircle,
  },
  topCircle: { top: -100, end: -90, width: 340, height: 340 },
  bottomCircle: { bottom: -96, start: -110, width: 300, height: 300 },
  content: { paddingHorizontal: 24 },
  mark: {
    marginTop: 40,
    marginBottom: spacing.gutter,
    alignItems: 'flex-start',
  },
  lead: { marginBottom: 24 },
});
