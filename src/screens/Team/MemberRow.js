import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { joinDetails } from '../../utils/bidi';

/** Stores outside the viewer's own are counted, because their names are not loaded. */
function listStoreNames(member, visibleStores, t) {
  if (member.allStores) {
    return [t('allStores')];
  }
  const names = visibleStores
    .filter(store => member.storeIds.includes(store.id))
    .map(store => store.name);
  const count = member.storeIds.length - names.length;
  return count > 0 ? [...names, t('otherStores', { count })] : names;
}

export function MemberRow({ member, ...rowProps }) {
  const { t } = useTranslation('team');
  const { member: viewer, stores } = useAccount();
  const name = member.displayName;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.id === viewer.id ? t('you', { name }) : name}
      subtitle={joinDetails(
        t(`roles.${member.role}`),
        ...listStoreNames(member, stores, t),
      )}
      subtitleLineCount={2}
      trailing={
        member.status === 'invited' && (
          <StatusPill title={t('invited')} tone="warning" />
        )
      }
      {...rowProps}
    />
  );
}
