import { useTranslation } from 'react-i18next';

import { MessageState } from '../../components/StateViews';

const APPEARANCES = {
  none: { icon: 'link-variant', tone: 'gold' },
  pending: { icon: 'timer-sand', tone: 'warning' },
  enabled: { icon: 'shield-check-outline', tone: 'success' },
  restricted: { icon: 'alert-circle-outline', tone: 'error' },
};

/** Explains the processor account's `status`. */
export function ProcessorState({ status }) {
  const { t } = useTranslation('onboarding');
  return (
    <MessageState
      {...APPEARANCES[status]}
      title={t(`processor.${status}.title`)}
      message={t(`processor.${status}.message`)}
    />
  );
}
