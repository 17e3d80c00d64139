import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { describeFailure } from '../../utils/paymentText';

/** Explains an outcome that is not a plain, timely payment. */
export function OutcomeBanner({ transaction }) {
  const { t } = useTranslation('transactions');
  const { state, failureCode } = transaction;
  const getTextProps = name => ({
    title: t(`banners.${name}.title`),
    message: t(`banners.${name}.message`),
  });

  if (state === 'failed') {
    return (
      <Banner
        tone="error"
        title={describeFailure(failureCode).advice}
        message={failureCode}
      />
    );
  }
  if (!transaction.capturedAt) {
    return <Banner icon="clock-outline" {...getTextProps(state)} />;
  }
  if (transaction.isDuplicate) {
    return (
      <Banner tone="info" icon="content-copy" {...getTextProps('duplicate')} />
    );
  }
  if (transaction.isLate) {
    return <Banner icon="clock-alert-outline" {...getTextProps('late')} />;
  }
  return null;
}
