import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Chip } from '../../../components/Chip';
import { HeaderBar, HeaderSurface } from '../../../components/Header';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { OptionRow } from '../../../components/SettingRow';
import { MessageState, QueryFallback } from '../../../components/StateViews';
import { radii } from '../../../constants/layout';
import { useAdapters } from '../../../hooks/useAdapters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { isolateLeftToRight } from '../../../utils/bidi';
import { searchContacts, useDeviceContacts } from './deviceContacts';

function ContactList({ contacts, search, onClearSearch, onSubmit }) {
  const { t } = useTranslation('customers');
  const isOnline = useIsOnline();
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const matches = searchContacts(contacts, search);
  const selected = contacts.filter(({ id }) => selectedIds.has(id));
  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));

  function setSelected(changedContacts, isSelected) {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedContacts) {
      if (isSelected) {
        nextIds.add(id);
      } else {
        nextIds.delete(id);
      }
    }
    setSelectedIds(nextIds);
  }

  return (
    <>
      <CardList
        items={matches}
        header={
          matches.length > 0 && (
            <View style={styles.toolbar}>
              <SectionLabel>
                {t('contacts.count', { count: matches.length })}
              </SectionLabel>
              <Chip
                title={t(
                  `contacts.${areAllSelected ? 'deselect' : 'select'}All`,
                )}
                onPress={() => setSelected(matches, !areAllSelected)}
              />
            </View>
          )
        }
        empty={
          <MessageState
            icon="magnify"
            title={t('noResults.title')}
            message={t('contacts.noMatches')}
            actionLabel={t('actions.clear')}
            onAction={onClearSearch}
          />
        }
        renderRow={contact => (
          <OptionRow
            isMultiple
            title={contact.name}
            hint={isolateLeftToRight(contact.emails[0] ?? contact.phones[0])}
            isSelected={selectedIds.has(contact.id)}
            onPress={() => setSelected([contact], !selectedIds.has(contact.id))}
          />
        )}
      />
      <ScreenFooter>
        <Button
          title={
            isOnline
              ? t(`contacts.${selected.length ? 'submit' : 'choose'}`, {
                  count: selected.length,
                })
              : t('offline.required')
          }
          disabled={!isOnline || selected.length === 0}
          onPress={() => onSubmit(selected)}
        />
      </ScreenFooter>
    </>
  );
}

/** Shown when access is denied, or when it is limited to contacts that cannot be imported. */
function NoContacts({ isDenied, onPickFile, onBack }) {
  const { t } = useTranslation('customers');
  const { device } = useAdapters();
  const reason = isDenied ? 'denied' : 'empty';
  return (
    <MessageState
      icon={isDenied ? 'account-lock-outline' : 'contacts-outline'}
      title={t(`contacts.${reason}Title`)}
      message={t(`contacts.${reason}Message`)}
      actionLabel={t('contacts.useCsv')}
      onAction={onPickFile}
    >
      <Button
        variant="text"
        title={t('actions.openSettings')}
        onPress={async () => {
          await device.openSettings();
          // Choosing contacts again reads the new permission.
          onBack();
        }}
      />
    </MessageState>
  );
}

/** A step of ImportScreen that fills the screen. `onSubmit` receives the selected contacts. */
export function ContactPicker({ onSubmit, onPickFile, onBack }) {
  const { t } = useTranslation('customers');
  const query = useDeviceContacts();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const hasContacts = query.data?.length > 0;

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen>
      <HeaderSurface radius={radii.innerHeader} hasCircle={false}>
        <HeaderBar title={t('contacts.title')} onBack={onBack} />
        {hasContacts && (
          <SearchField
            placeholder={t('contacts.search')}
            value={search}
            onChangeText={setSearch}
          />
        )}
      </HeaderSurface>
      {hasContacts ? (
        <ContactList
          contacts={query.data}
          search={deferredSearch}
          onClearSearch={() => setSearch('')}
          onSubmit={onSubmit}
        />
      ) : (
        <ScreenBody>
          {query.isSuccess ? (
            <NoContacts
              isDenied={query.data === null}
              onPickFile={onPickFile}
              onBack={onBack}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
