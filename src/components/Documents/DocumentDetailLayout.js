import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { ScreenHeader } from '../Header';
import { IconButton } from '../IconButton';
import { Screen, ScreenBody } from '../Screen';
import { QueryContent, getVisibleData } from '../StateViews';

/** The detail screen of a link or an invoice. Each render function receives the data of `query`. */
export function DocumentDetailLayout({
  title,
  query,
  renderSummary,
  renderSections,
  renderFooter,
}) {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  useRefetchOnFocus(query.refetch);
  const payable = getVisibleData(query);
  const openPreview = () =>
    navigation.navigate('PagePreview', { url: payable.url });

  return (
    <Screen>
      <ScreenHeader
        title={title}
        action={
          payable && (
            <IconButton
              icon="eye-outline"
              label={t('preview.action')}
              onPress={openPreview}
            />
          )
        }
      >
        {payable && renderSummary(payable)}
      </ScreenHeader>
      <ScreenBody onRefresh={query.refetch}>
        <QueryContent query={query}>{renderSections}</QueryContent>
      </ScreenBody>
      {payable && renderFooter(payable)}
    </Screen>
  );
}
