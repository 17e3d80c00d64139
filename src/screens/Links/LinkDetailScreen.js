import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLink } from '../../api/links';
import { AppText } from '../../components/AppText';
import { Banner, SetupBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DocumentDetailLayout } from '../../components/Documents/DocumentDetailLayout';
import { HeaderStatus } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { NoteHistory } from '../../components/Notes/NoteHistory';
import { ScreenFooter } from '../../components/Screen';
import { SettingRow } from '../../components/SettingRow';
import { showToast } from '../../components/Toast';
import { colors } from '../../constants/colors';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePayableActions } from '../../hooks/usePayableActions';
import { LinkAmounts, LinkFacts } from './LinkFacts';
import { LinkPayments } from './LinkPayments';
import { LinkQrCard } from './LinkQrCard';
import { PayableStatePill } from './PayableRow';

// A customer may be paying the QR code that is on this screen.
const POLL_INTERVAL_MS = 4000;

function LinkSummary({ link }) {
  const { t } = useTranslation('links');
  return (
    <>
      <HeroAmount amountMinor={link.amountMinor} currency={link.currency} />
      {link.title !== '' && (
        <AppText
          variant="bodyMedium"
          color={colors.white}
          isCentered
          numberOfLines={2}
        >
          {link.title}
        </AppText>
      )}
      <HeaderStatus pill={<PayableStatePill state={link.state} />}>
        {t(link.singleUse ? 'singleUse' : 'multiUse')}
      </HeaderStatus>
    </>
  );
}

/** The actions of an active link that its footer has no room for. */
function ActiveLinkActions({ link }) {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { duplicatePayable, voidPayable } = usePayableActions();
  const offlineHint = isOnline ? undefined : t('offline.required');
  return (
    <RowGroup>
      {link.type === 'link' && !link.isEditable && (
        <SettingRow
          icon="lock-outline"
          title={t('detail.locked')}
          hint={t('detail.lockedHint')}
        />
      )}
      {link.isEditable && (
        <SettingRow
          icon="pencil-outline"
          title={t('editor.editTitle')}
          hint={offlineHint}
          disabled={!isOnline}
          onPress={() => navigation.navigate('LinkEditor', { id: link.id })}
        />
      )}
      <SettingRow
        icon="content-duplicate"
        title={t('duplicate')}
        onPress={() => duplicatePayable(link)}
      />
      <SettingRow
        icon="cancel"
        title={t('void.link.confirm')}
        hint={offlineHint}
        isDestructive
        disabled={!isOnline}
        onPress={() => voidPayable(link)}
      />
    </RowGroup>
  );
}

function LinkFooter({ link }) {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const { clipboard } = useAdapters();
  const { duplicatePayable, sharePayable } = usePayableActions();

  function copyUrl() {
    clipboard.copyText(link.url);
    showToast(t('linkCopied'));
  }

  return link.state === 'active' ? (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="content-copy"
        title={t('actions.copyLink')}
        onPress={copyUrl}
      />
      <Button
        icon="share-variant-outline"
        title={t('actions.share')}
        onPress={() => sharePayable(link)}
      />
    </ScreenFooter>
  ) : (
    <ScreenFooter>
      {link.isEditable && (
        <Button
          variant="secondary"
          icon="pencil-outline"
          title={t('editor.editTitle')}
          onPress={() => navigation.navigate('LinkEditor', { id: link.id })}
        />
      )}
      <Button
        icon="content-duplicate"
        title={t('duplicate')}
        onPress={() => duplicatePayable(link)}
      />
    </ScreenFooter>
  );
}

function LinkSections({ link, refetchInterval }) {
  const { t } = useTranslation('links');
  const isActive = link.state === 'active';
  const isClosed = link.state === 'expired' || link.state === 'void';
  return (
    <>
      {isActive && <SetupBanner />}
      {isActive && <LinkQrCard url={link.url} />}
      {isClosed && (
        <Banner
          tone="neutral"
          icon={link.state === 'void' ? 'cancel' : 'clock-outline'}
          message={t(`detail.${link.state}`)}
        />
      )}
      <LinkPayments link={link} refetchInterval={refetchInterval} />
      <LinkAmounts link={link} />
      <NoteHistory payableId={link.id} />
      <LinkFacts link={link} />
      {isActive && <ActiveLinkActions link={link} />}
    </>
  );
}

export function LinkDetailScreen({ route }) {
  const { t } = useTranslation('links');
  const isFocused = useIsFocused();
  const getPollInterval = link =>
    isFocused && link?.state === 'active' && POLL_INTERVAL_MS;
  const query = useLink(route.params.id, {
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });

  return (
    <DocumentDetailLayout
      title={t('paymentLink')}
      query={query}
      renderSummary={link => <LinkSummary link={link} />}
      renderSections={link => (
        <LinkSections link={link} refetchInterval={getPollInterval(link)} />
      )}
      renderFooter={link => <LinkFooter link={link} />}
    />
  );
}
