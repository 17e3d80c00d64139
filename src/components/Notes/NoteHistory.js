import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNotes } from '../../api/notes';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useDates } from '../../hooks/useDates';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { joinDetails } from '../../utils/bidi';
import { AppText, Caption } from '../AppText';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { AddRow, SettingRow } from '../SettingRow';
import { ShowMoreButton } from '../ShowMoreButton';
import { SkeletonBlock } from '../Skeleton';
import { AddNoteSheet } from './AddNoteSheet';

function NoteRow({ note }) {
  const { countDaysFromToday, formatDateTime, formatTime } = useDates();
  const isToday = countDaysFromToday(note.createdAt) === 0;
  const time = (isToday ? formatTime : formatDateTime)(note.createdAt);
  return (
    <View accessible style={styles.row}>
      <Icon name="note-text-outline" color={colors.goldOnLight} />
      <View style={styles.text}>
        <AppText selectable>{joinDetails(note.body)}</AppText>
        <Caption>{joinDetails(note.authorName, time)}</Caption>
      </View>
    </View>
  );
}

/** The row in place of notes that have not loaded. */
function FallbackRow({ query }) {
  const { t } = useTranslation('notes');
  if (query.isPaused) {
    return <SettingRow icon="cloud-off-outline" title={t('loadsWhenOnline')} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <SettingRow
        icon="refresh"
        title={t('loadFailed')}
        value={t('actions.retry')}
        onPress={() => query.refetch()}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.row}>
      <SkeletonBlock width="60%" />
    </View>
  );
}

/** A card with the internal notes of `transactionId` or `payableId`, oldest first, and "Add note". */
export function NoteHistory({ transactionId, payableId }) {
  const { t } = useTranslation('notes');
  const subject = { transactionId, payableId };
  const query = useNotes(subject);
  useRefetchOnFocus(query.refetch);
  const [isAdding, setIsAdding] = useState(false);
  const notes = [...(query.data ?? [])].reverse();

  return (
    <>
      <RowGroup>
        {!query.data && <FallbackRow query={query} />}
        {query.hasNextPage && (
          <ShowMoreButton query={query} title={t('showEarlier')} />
        )}
        {notes.map(note => (
          <NoteRow key={note.id} note={note} />
        ))}
        <AddRow title={t('add')} onPress={() => setIsAdding(true)} />
      </RowGroup>
      <AddNoteSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        {...subject}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    flexDirection: 'row',
    gap: spacing.gap,
  },
  text: { flex: 1, gap: 1 },
});
