import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useFeeSchedule } from '../../api/merchant';
import { AppText, SectionLabel } from '../../components/AppText';
import { BreakdownRow } from '../../components/BreakdownRow';
import { FxFeeNotice } from '../../components/businessFields';
import { Card, Divider, RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/Header';
import { Screen, ScreenBody } from '../../components/Screen';
import { SettingRow } from '../../components/SettingRow';
import { QueryContent } from '../../components/StateViews';
import { colors } from '../../constants/colors';
import { COUNTRIES } from '../../constants/countries';
import { useMoney } from '../../hooks/useMoney';
import { isolateLeftToRight } from '../../utils/bidi';
import { formatPercentage } from '../../utils/money';

function FeeSchedule({ schedule: { feePct, fxFeePct, fixedFees } }) {
  const { t } = useTranslation('settings');
  const { merchant } = useAccount();
  const { formatMoney, getCurrency } = useMoney();
  const describeFee = ({ amountMinor, currency }) =>
    `${formatPercentage(feePct)} + ${formatMoney(amountMinor, currency)}`;
  const dirhamFee = fixedFees.find(fee => fee.currency === 'AED');

  return (
    <>
      <SectionLabel role="heading">{t('fees.perPayment')}</SectionLabel>
      <Card>
        {fixedFees.map(fee => (
          <BreakdownRow
            key={fee.currency}
            label={getCurrency(fee.currency).name}
            value={describeFee(fee)}
          />
        ))}
        <Divider />
        <BreakdownRow
          label={t('fees.otherCurrencies')}
          hint={t('fees.converted')}
          value={describeFee(dirhamFee)}
        />
        <BreakdownRow
          label={t('breakdown.fxFee')}
          hint={t('fees.fxHint')}
          value={isolateLeftToRight(`+ ${fxFeePct}%`)}
        />
      </Card>
      <FxFeeNotice
        currencies={[
          merchant.settlementCurrency,
          COUNTRIES[merchant.country].currency,
        ]}
      />
      <RowGroup>
        <SettingRow
          icon="credit-card-outline"
          title={t('breakdown.networkCost')}
          hint={t('fees.networkCostHint')}
        />
        <SettingRow
          icon="arrow-u-left-top"
          title={t('fees.refunds')}
          hint={t('fees.refundsHint')}
        />
        <SettingRow
          icon="bank-outline"
          title={t('payouts:title')}
          hint={t('fees.payoutsHint')}
        />
      </RowGroup>
    </>
  );
}

export function FeesScreen() {
  const { t } = useTranslation('settings');
  const query = useFeeSchedule();
  return (
    <Screen>
      <ScreenHeader title={t('fees.title')}>
        <AppText variant="tabTitle" color={colors.goldOnDark} isCentered>
          {t('fees.headline')}
        </AppText>
        <AppText color={colors.textOnDark} isCentered>
          {t('fees.lead')}
        </AppText>
      </ScreenHeader>
      <ScreenBody onRefresh={query.refetch}>
        <QueryContent query={query}>
          {schedule => <FeeSchedule schedule={schedule} />}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
