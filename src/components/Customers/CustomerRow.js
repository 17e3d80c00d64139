import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../utils/bidi';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function CustomerRow({ customer, ...rowProps }) {
  const { t } = useTranslation('customers');
  const contact = customer.email ?? customer.displayPhone;
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={contact ? isolateLeftToRight(contact) : t('noContact')}
      {...rowProps}
    />
  );
}
