import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { useContentInset } from '../hooks/useInsets';
import { SectionLabel } from './AppText';
import { Divider } from './Card';

/** Marks the first and last item of each run of items that share a section title. */
function buildEntries(items, getSectionTitle) {
  const titles = items.map(getSectionTitle);
  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index],
    isFirst: index === 0 || titles[index - 1] !== titles[index],
    isLast: index === items.length - 1 || titles[index + 1] !== titles[index],
  }));
}

function Entry({ entry: { sectionTitle, isFirst, isLast }, children }) {
  return (
    <View>
      {isFirst && sectionTitle ? (
        <SectionLabel role="heading" style={styles.sectionTitle}>
          {sectionTitle}
        </SectionLabel>
      ) : null}
      <View
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      >
        {!isFirst && <Divider isInset />}
        {children}
      </View>
    </View>
  );
}

/** A recycled list of `items`, each with an `id`, grouped into one card per section title. */
export function CardList({
  items,
  renderRow,
  getSectionTitle = () => '',
  header,
  empty,
  footer,
  ...listProps
}) {
  const paddingBottom = useContentInset();
  return (
    <FlashList
      data={buildEntries(items, getSectionTitle)}
      keyExtractor={entry => entry.item.id}
      renderItem={({ item: entry }) => (
        <Entry entry={entry}>{renderRow(entry.item)}</Entry>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // New rows arrive at the top and must be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { paddingVertical: spacing.smallGap, gap: spacing.smallGap },
  sectionTitle: { marginBottom: spacing.smallGap },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
