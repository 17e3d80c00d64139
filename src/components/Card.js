import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';

/** A white panel with padding, for free-form content and BreakdownRows. */
export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A white panel of rows, with a divider between each two. */
export function RowGroup({ children, style }) {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider({ isInset = false }) {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: spacing.gutter, gap: 10 },
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.gutter },
});
