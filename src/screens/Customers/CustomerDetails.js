import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { SettingRow } from '../../components/SettingRow';
import { showToast } from '../../components/Toast';
import { spacing } from '../../constants/layout';
import { useAdapters } from '../../hooks/useAdapters';
import { useDates } from '../../hooks/useDates';
import { isolateLeftToRight } from '../../utils/bidi';

/** The card of a customer's name, contact actions, address, tax number and notes. */
export function CustomerDetails({ customer }) {
  const { t } = useTranslation('customers');
  const { clipboard } = useAdapters();
  const { formatDate } = useDates();
  const { name, email, phone, displayPhone, address, taxNumber, notes } =
    customer;

  /** `openURL` rejects on a device without a dialer or a mail app. */
  async function openOrCopy(url, text) {
    try {
      await Linking.openURL(url);
    } catch {
      clipboard.copyText(text);
      showToast(t('detail.copied'));
    }
  }

  return (
    <RowGroup style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} />
        <View style={styles.name}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <Caption>
            {t(`detail.sources.${customer.source}`, {
              date: formatDate(customer.createdAt),
            })}
          </Caption>
        </View>
      </View>
      {phone ? (
        <SettingRow
          icon="phone-outline"
          title={isolateLeftToRight(displayPhone)}
          hint={t('detail.call')}
          onPress={() => openOrCopy(`tel:${phone}`, phone)}
        />
      ) : null}
      {email ? (
        <SettingRow
          icon="email-outline"
          title={isolateLeftToRight(email)}
          hint={t('detail.email')}
          onPress={() =>
            openOrCopy(
              `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
              email,
            )
          }
        />
      ) : null}
      {address ? (
        <SettingRow icon="map-marker-outline" title={address} />
      ) : null}
      {taxNumber ? (
        <SettingRow
          icon="card-account-details-outline"
          title={taxNumber}
          hint={t('fields.taxNumber')}
        />
      ) : null}
      {notes ? <SettingRow icon="note-text-outline" title={notes} /> : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.smallGap },
  identity: {
    padding: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  name: { flex: 1 },
});
