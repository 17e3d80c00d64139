import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useRequestConfirmationCode } from '../../api/auth';
import { useDeleteMerchant, useDeletionBlockers } from '../../api/merchant';
import { useExportTransactions } from '../../api/reports';
import { AppText, Caption, SectionLabel } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { CodeConfirmation } from '../../components/CodeConfirmation';
import { ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SettingRow } from '../../components/SettingRow';
import { SkeletonRows } from '../../components/Skeleton';
import { QueryContent } from '../../components/StateViews';
import { showErrorToast, showToast } from '../../components/Toast';
import { useEraseLocalData } from '../../hooks/useEraseLocalData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const BLOCKER_ICONS = {
  pendingPaymentCount: 'timer-sand',
  pendingRefundCount: 'arrow-u-left-top',
  awaitingPayoutCount: 'clock-outline',
  unpaidPayoutCount: 'bank-outline',
};

function DeletionWarning() {
  const { t } = useTranslation('settings');
  const { merchant } = useAccount();
  return (
    <Banner
      tone="error"
      icon="alert-outline"
      title={t('deletion.warningTitle', { name: merchant.name })}
      message={t('deletion.warningMessage')}
    />
  );
}

function ExportCard() {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const exportTransactions = useExportTransactions();
  return (
    <Card>
      <AppText variant="bodyStrong">{t('deletion.exportTitle')}</AppText>
      <Caption>{t('deletion.exportMessage')}</Caption>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        title={t('deletion.export')}
        disabled={!isOnline}
        isLoading={exportTransactions.isPending}
        onPress={() =>
          exportTransactions.mutate({}, { onError: showErrorToast })
        }
      />
    </Card>
  );
}

function BlockerList({ blockers, onOpenPayouts }) {
  const { t } = useTranslation('settings');
  if (blockers.canDelete) {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        message={t('deletion.nothingPending')}
      />
    );
  }
  return (
    <>
      <SectionLabel role="heading">{t('deletion.pendingTitle')}</SectionLabel>
      <RowGroup>
        {Object.entries(BLOCKER_ICONS)
          .filter(([name]) => blockers[name] > 0)
          .map(([name, icon]) => (
            <SettingRow
              key={name}
              icon={icon}
              title={t(`deletion.${name}`)}
              value={String(blockers[name])}
              onPress={name === 'unpaidPayoutCount' ? onOpenPayouts : undefined}
            />
          ))}
      </RowGroup>
      <Caption isCentered>{t('deletion.pendingMessage')}</Caption>
    </>
  );
}

export function DeleteBusinessScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const blockersQuery = useDeletionBlockers();
  const requestCode = useRequestConfirmationCode();
  const deleteMerchant = useDeleteMerchant();
  const eraseLocalData = useEraseLocalData();
  const [isCodeSent, setIsCodeSent] = useState(false);
  useRefetchOnFocus(blockersQuery.refetch);

  async function deleteBusiness(code) {
    try {
      await deleteMerchant.mutateAsync({ code });
    } catch (error) {
      if (error.code !== 'deletion_blocked') {
        throw error;
      }
      showErrorToast(error);
      setIsCodeSent(false);
      await blockersQuery.refetch();
      return;
    }
    await eraseLocalData();
    showToast(t('deletion.businessDeleted'));
  }

  if (isCodeSent) {
    return (
      <Screen>
        <ScreenHeader
          title={t('deletion.title')}
          onBack={() => setIsCodeSent(false)}
        />
        <CodeConfirmation
          actionLabel={t('deletion.confirm')}
          isDestructive
          onConfirm={deleteBusiness}
        >
          <DeletionWarning />
        </CodeConfirmation>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <ScreenBody onRefresh={blockersQuery.refetch}>
        <DeletionWarning />
        <ExportCard />
        <QueryContent
          query={blockersQuery}
          skeleton={<SkeletonRows rowCount={1} />}
        >
          {blockers => (
            <BlockerList
              blockers={blockers}
              onOpenPayouts={() => navigation.navigate('Payouts')}
            />
          )}
        </QueryContent>
      </ScreenBody>
      <ScreenFooter>
        <OnlineButton
          variant="destructive"
          title={t('auth:sendCode')}
          disabled={!blockersQuery.data?.canDelete}
          isLoading={requestCode.isPending}
          onPress={() =>
            requestCode.mutate(undefined, {
              onSuccess: () => setIsCodeSent(true),
              onError: showErrorToast,
            })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
