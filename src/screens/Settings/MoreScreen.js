import { useTranslation } from 'react-i18next';

import { useAccount, useMe } from '../../api/account';
import { SectionLabel } from '../../components/AppText';
import { SetupBanner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { Screen, ScreenBody } from '../../components/Screen';
import { SettingRow } from '../../components/SettingRow';
import { useAccountActions } from '../../hooks/useAccountActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatPercentage } from '../../utils/money';
import { BusinessCard } from './BusinessCard';
import { LanguageRow, NameRow } from './ProfileRows';

/** A row without `permission` is for every role. */
function listSections(t, merchant) {
  const { defaultTaxPct, processorStatus, reminderOffsets } = merchant;
  const moneyRows = [
    {
      route: 'Payouts',
      permission: 'payouts',
      icon: 'bank-transfer-in',
      title: t('payouts:title'),
    },
    {
      route: 'BankAccount',
      permission: 'ownership',
      icon: 'bank-outline',
      title: t('payouts:bank.title'),
    },
    {
      route: 'ProcessorStatus',
      permission: 'ownership',
      icon: 'shield-check-outline',
      title: t('onboarding:processor.title'),
      value: t(`onboarding:processor.${processorStatus}.label`),
    },
    { route: 'Fees', icon: 'tag-outline', title: t('fees.title') },
  ];
  const businessRows = [
    {
      route: 'Team',
      permission: 'team',
      icon: 'account-group-outline',
      title: t('team'),
    },
    {
      route: 'BusinessProfile',
      permission: 'business_settings',
      icon: 'storefront-outline',
      title: t('profile.title'),
    },
    {
      route: 'Branding',
      permission: 'business_settings',
      icon: 'palette-outline',
      title: t('branding.title'),
    },
    {
      route: 'DefaultTax',
      permission: 'business_settings',
      icon: 'percent-outline',
      title: t('tax.title'),
      value:
        defaultTaxPct === '0' ? t('none') : formatPercentage(defaultTaxPct),
    },
    {
      route: 'Reminders',
      permission: 'business_settings',
      icon: 'bell-outline',
      title: t('reminders.title'),
      value: reminderOffsets.length ? `${reminderOffsets.length}` : t('none'),
    },
  ];
  return [
    { title: t('sections.money'), rows: moneyRows },
    { title: t('sections.business'), rows: businessRows },
  ];
}

function Section({ title, rows, onOpen }) {
  const { can } = useAccount();
  const allowedRows = rows.filter(
    ({ permission }) => !permission || can(permission),
  );
  if (allowedRows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel role="heading">{title}</SectionLabel>
      <RowGroup>
        {allowedRows.map(row => (
          <SettingRow
            key={row.route}
            icon={row.icon}
            title={row.title}
            value={row.value}
            onPress={() => onOpen(row.route)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function AccountRows({ onDeleteBusiness }) {
  const { t } = useTranslation('settings');
  const isOwner = useAccount().can('ownership');
  const isOnline = useIsOnline();
  const actions = useAccountActions();
  const serverActionProps = {
    isDestructive: true,
    disabled: !isOnline || actions.isPending,
    hint: isOnline ? undefined : t('offline.required'),
  };
  return (
    <RowGroup>
      <SettingRow
        icon="logout"
        title={t('actions.signOut')}
        onPress={actions.confirmSignOut}
      />
      {!isOwner && (
        <SettingRow
          icon="account-minus-outline"
          title={t('leave.action')}
          onPress={actions.confirmLeave}
          {...serverActionProps}
        />
      )}
      <SettingRow
        icon="trash-can-outline"
        title={t('deletion.title')}
        onPress={isOwner ? onDeleteBusiness : actions.confirmDeleteLogin}
        {...serverActionProps}
      />
    </RowGroup>
  );
}

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { merchant } = useAccount();
  const { refetch } = useMe();
  useRefetchOnFocus(refetch);

  return (
    <Screen>
      <TabHeader title={t('tabs.More')}>
        <BusinessCard />
      </TabHeader>
      <ScreenBody onRefresh={refetch}>
        <SetupBanner />
        {listSections(t, merchant).map(section => (
          <Section
            key={section.title}
            {...section}
            onOpen={route => navigation.navigate(route)}
          />
        ))}
        <SectionLabel role="heading">{t('sections.you')}</SectionLabel>
        <RowGroup>
          <NameRow />
          <LanguageRow />
        </RowGroup>
        <AccountRows
          onDeleteBusiness={() => navigation.navigate('DeleteBusiness')}
        />
      </ScreenBody>
    </Screen>
  );
}
