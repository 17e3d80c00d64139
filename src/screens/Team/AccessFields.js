import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../api/account';
import { Caption, SectionLabel } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { OptionRow, ToggleRow } from '../../components/SettingRow';
import { colors } from '../../constants/colors';

const ROLE_ICONS = { staff: 'account-outline', manager: 'account-tie-outline' };

/** The `role`, `allStores` and `storeIds` of a Formik `form`, limited to the actor's own stores. */
export function AccessFields({ form }) {
  const { t } = useTranslation('team');
  const { member: actor, stores } = useAccount();
  const { role, allStores, storeIds } = form.values;

  function toggleStore(storeId) {
    form.setFieldValue(
      'storeIds',
      storeIds.includes(storeId)
        ? storeIds.filter(id => id !== storeId)
        : [...storeIds, storeId],
    );
  }

  return (
    <>
      <SectionLabel role="heading">{t('fields.role')}</SectionLabel>
      <RowGroup>
        {Object.entries(ROLE_ICONS).map(([option, icon]) => (
          <OptionRow
            key={option}
            icon={icon}
            title={t(`roles.${option}`)}
            hint={t(`roleHints.${option}`)}
            isSelected={option === role}
            onPress={() => form.setFieldValue('role', option)}
          />
        ))}
      </RowGroup>
      <SectionLabel role="heading">{t('stores.title')}</SectionLabel>
      {form.submitCount > 0 && form.errors.storeIds ? (
        <Caption role="alert" color={colors.error} style={styles.error}>
          {form.errors.storeIds}
        </Caption>
      ) : null}
      <RowGroup>
        {actor.allStores && (
          <ToggleRow
            icon="domain"
            title={t('allStores')}
            hint={t('fields.allStoresHint')}
            value={allStores}
            onChange={value => form.setFieldValue('allStores', value)}
          />
        )}
        {!allStores &&
          stores.map(store => (
            <OptionRow
              key={store.id}
              isMultiple
              icon="storefront-outline"
              title={store.name}
              isSelected={storeIds.includes(store.id)}
              onPress={() => toggleStore(store.id)}
            />
          ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: 4, marginTop: -6 },
});
