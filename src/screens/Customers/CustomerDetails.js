import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SettingRow } from '../../components/SettingRow';
import { showToast } from '../../components/Toast';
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
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t(`detail.sources.${customer.source}`, {
          date: formatDate(customer.createdAt),
        })}
      />
      {phone ? (
        <SettingRow
          icon="phone-outline"
          title={isolateLeftToRight(displayPhone)}
          value={t('detail.call')}
          onPress={() => openOrCopy(`tel:${phone}`, phone)}
        />
      ) : null}
      {email ? (
        <SettingRow
          icon="email-outline"
          title={isolateLeftToRight(email)}
          value={t('detail.email')}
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
          value={t('fields.taxNumber')}
        />
      ) : null}
      {notes ? <SettingRow icon="note-text-outline" title={notes} /> : null}
    </RowGroup>
  );
}
