import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { isolateLeftToRight } from '../../utils/bidi';
import { FormField, inputKinds } from '../TextField';

const EXAMPLE_PHONES = { AE: '050 123 4567', SA: '051 234 5678' };

/** The name, email and phone of a `useCustomerForm`. Autofill would offer the merchant's own. */
export function ContactFields({ form, emailHint }) {
  const { t } = useTranslation('customers');
  const { merchant } = useAccount();
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="email"
        label={t('fields.email')}
        placeholder="name@example.com"
        hint={emailHint}
        icon="email-outline"
        autoComplete="off"
        {...inputKinds.email}
      />
      <FormField
        form={form}
        name="phone"
        label={t('fields.phone')}
        placeholder={isolateLeftToRight(EXAMPLE_PHONES[merchant.country])}
        icon="phone-outline"
        autoComplete="off"
        {...inputKinds.phone}
      />
    </>
  );
}
