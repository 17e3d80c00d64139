import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, SectionLabel } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card, RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { ScreenBody } from '../../../components/Screen';
import { getErrorMessage } from '../../../components/Toast';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/layout';
import { useIsOnline } from '../../../hooks/useIsOnline';

const RULE_ICONS = {
  required: 'account-check-outline',
  merge: 'call-merge',
  limits: 'file-table-outline',
};

function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation('customers');
  const canRetry = error.isOutcomeUnknown;
  const title = t(canRetry ? 'import.interrupted' : 'import.refused');
  const message = canRetry ? t('import.retryHint') : getErrorMessage(error);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  return (
    <Banner
      tone="error"
      title={title}
      message={message}
      onPress={canRetry ? onRetry : undefined}
    />
  );
}

/** The first step. `error` is the failure of the previous import, if any. */
export function ImportSources({ error, onRetry, onPickContacts, onPickFile }) {
  const { t } = useTranslation('customers');
  const isOnline = useIsOnline();
  const rowProps = {
    subtitleLineCount: 3,
    hasChevron: true,
    disabled: !isOnline,
  };
  return (
    <ScreenBody>
      <OfflineNotice />
      {isOnline && error && <ErrorBanner error={error} onRetry={onRetry} />}
      <RowGroup>
        <ListRow
          icon="contacts-outline"
          title={t('import.contacts')}
          subtitle={t('import.contactsHint')}
          onPress={onPickContacts}
          {...rowProps}
        />
        <ListRow
          icon="file-delimited-outline"
          title={t('import.csv')}
          subtitle={t('import.csvHint')}
          onPress={onPickFile}
          {...rowProps}
        />
      </RowGroup>
      <SectionLabel role="heading">{t('import.rulesTitle')}</SectionLabel>
      <Card>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <View key={rule} style={styles.rule}>
            <Icon name={icon} color={colors.goldOnLight} />
            <AppText color={colors.textSecondary} style={styles.ruleText}>
              {t(`import.rules.${rule}`)}
            </AppText>
          </View>
        ))}
      </Card>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.gap },
  ruleText: { flex: 1 },
});
