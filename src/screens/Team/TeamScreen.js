import { useTranslation } from 'react-i18next';

import { useAccount, useMe } from '../../api/account';
import { useMembers } from '../../api/team';
import { SectionLabel } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/Header';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { QueryContent, getVisibleData } from '../../components/StateViews';
import { canManageMember } from './access';
import { MemberRow } from './MemberRow';
import { StoreList } from './StoreList';

export function TeamScreen({ navigation }) {
  const { t } = useTranslation('team');
  const { member: actor } = useAccount();
  const meQuery = useMe();
  const query = useMembers();
  const openEditor = member => navigation.navigate('MemberEditor', { member });

  function renderMember(member) {
    const isManaged = canManageMember(actor, member);
    return (
      <MemberRow
        key={member.id}
        member={member}
        hasChevron={isManaged}
        onPress={isManaged ? () => openEditor(member) : undefined}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenBody
        onRefresh={() => Promise.all([query.refetch(), meQuery.refetch()])}
      >
        <QueryContent query={query}>
          {members => (
            <>
              <SectionLabel role="heading">{t('members')}</SectionLabel>
              <RowGroup>{members.map(renderMember)}</RowGroup>
              {members.length === 1 && (
                <Banner
                  tone="gold"
                  icon="account-group-outline"
                  message={t('alone')}
                />
              )}
              {query.hasNextPage && <ShowMoreButton query={query} />}
              <StoreList />
            </>
          )}
        </QueryContent>
      </ScreenBody>
      {getVisibleData(query) && (
        <ScreenFooter>
          <Button
            icon="account-plus-outline"
            title={t('invite.title')}
            onPress={() => openEditor()}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
