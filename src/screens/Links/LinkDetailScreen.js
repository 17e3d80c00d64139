import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLink } from '../../api/links';
import { AppText, Caption } from '../../components/AppText';
import { Banner, SetupBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SettingRow } from '../../components/SettingRow';
import { QueryContent, getVisibleData } from '../../components/StateViews';
import { showToast } from '../../components/Toast';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { NoteHistory } from '../Notes/NoteHistory';
import { LinkAmounts, LinkFacts } from './LinkFacts';
import { LinkPayments } from './LinkPayments';
import { LinkQrCard } from './LinkQrCard';
import { PayableStatePill } from './PayableRow';
import { usePayableActions } from './usePayableActions';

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
      <View aria-live="polite" style={styles.state}>
        <PayableStatePill state={link.state} />
        <Caption color={colors.textOnDark}>
          {t(link.singleUse ? 'singleUse' : 'multiUse')}
        </Caption>
      </View>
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

export function LinkDetailScreen({ navigation, route }) {
  const { t } = useTranslation('links');
  const isFocused = useIsFocused();
  const getPollInterval = link =>
    isFocused && link?.state === 'active' && POLL_INTERVAL_MS;
  const query = useLink(route.params.id, {
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
  useRefetchOnFocus(query.refetch);
  const link = getVisibleData(query);

  return (
    <Screen>
      <ScreenHeader
        title={t('paymentLink')}
        action={
          link && (
            <IconButton
              icon="eye-outline"
              label={t('preview.action')}
              onPress={() =>
                navigation.navigate('PagePreview', { url: link.url })
              }
            />
          )
        }
      >
        {link && <LinkSummary link={link} />}
      </ScreenHeader>
      <ScreenBody onRefresh={query.refetch}>
        <QueryContent query={query}>
          {() => (
            <LinkSections link={link} refetchInterval={getPollInterval(link)} />
          )}
        </QueryContent>
      </ScreenBody>
      {link && <LinkFooter link={link} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: {
    marginTop: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
});
