import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/Icon';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../constants/colors';
import { radii, spacing } from '../../../constants/layout';
import { METHOD_ICONS } from '../../../constants/payments';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMoney } from '../../../hooks/useMoney';
import { useTapToPayAvailability } from '../../CardPresent/useTapToPayAvailability';
import { QuoteCard } from './QuoteCard';

const METHOD_ROWS = [
  ['qr', 'link'],
  ['keyed', 'scanned'],
];
const TILE_ICONS = { ...METHOD_ICONS, link: 'share-variant-outline' };

function MethodTile({ method, ...touchableProps }) {
  const { t } = useTranslation('charge');
  const isCompact = useIsCompact();
  const title = t(`methodSheet.${method}.title`);
  const hint = t(`methodSheet.${method}.hint`);
  return (
    <Touchable
      label={title}
      accessibilityHint={hint}
      style={[styles.tile, isCompact && styles.compactTile]}
      {...touchableProps}
    >
      <IconTile name={TILE_ICONS[method]} size={40} />
      <View style={styles.tileText}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!isCompact && <Caption>{hint}</Caption>}
      </View>
    </Touchable>
  );
}

/** The ways to pay `draft`, with the fees. `onSelect` receives the chosen method. */
export function MethodSheet({ draft, isOpen, onClose, onSelect }) {
  const { t } = useTranslation('charge');
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const tapToPay = useTapToPayAvailability(draft.currency);

  const getMethodProps = method => ({
    disabled: !isOnline,
    onPress() {
      // The sheet still receives presses while it slides away.
      if (isOpen) {
        onClose();
        onSelect(method);
      }
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('methodSheet.title')}
      headerEnd={
        <AppText variant="tabTitle" maxFontSizeMultiplier={1}>
          {formatMoney(draft.totalMinor, draft.currency)}
        </AppText>
      }
    >
      <OfflineNotice message={t('offlineReason')} />
      {tapToPay.isOffered && (
        <Button
          icon={METHOD_ICONS.tap}
          title={t('methods.tap')}
          {...getMethodProps('tap')}
        />
      )}
      {METHOD_ROWS.map(methods => (
        <View key={methods[0]} style={styles.row}>
          {methods.map(method => (
            <MethodTile
              key={method}
              method={method}
              {...getMethodProps(method)}
            />
          ))}
        </View>
      ))}
      <QuoteCard draft={draft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  tile: {
    flex: 1,
    padding: 14,
    gap: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  compactTile: { padding: 10, flexDirection: 'row', alignItems: 'center' },
  tileText: { flexShrink: 1 },
});
