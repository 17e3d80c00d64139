import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { ScreenFooter } from '../../../components/Screen';
import { SettingRow } from '../../../components/SettingRow';
import { MessageState } from '../../../components/StateViews';
import { joinDetails } from '../../../utils/bidi';

/** Counts, then each skipped row. Device contacts have names rather than row numbers. */
export function ImportReport({ report, isFile, onRestart, onDone }) {
  const { t } = useTranslation('customers');
  const { addedCount, mergedCount, skippedRows } = report;
  const outcome = addedCount + mergedCount > 0 ? 'finished' : 'nothing';
  const title = t(`report.${outcome}Title`);
  const lines = [
    ['account-plus-outline', 'added', addedCount],
    ['call-merge', 'merged', mergedCount],
    [
      'alert-circle-outline',
      isFile ? 'skippedRows' : 'skippedContacts',
      skippedRows.length,
    ],
  ]
    .filter(([, , count]) => count > 0)
    .map(([icon, key, count]) => ({
      icon,
      text: t(`report.${key}`, { count }),
    }));

  const announcement = [title, ...lines.map(line => line.text)].join('. ');
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement],
  );

  return (
    <>
      <CardList
        items={skippedRows.map(row => ({ ...row, id: String(row.rowNumber) }))}
        header={
          <>
            <MessageState
              icon={outcome === 'finished' ? 'check' : 'alert-circle-outline'}
              tone={outcome === 'finished' ? 'success' : 'warning'}
              title={title}
              message={t(`report.${outcome}Message`)}
            />
            <RowGroup>
              {lines.map(({ icon, text }) => (
                <SettingRow key={icon} icon={icon} title={text} />
              ))}
            </RowGroup>
          </>
        }
        getSectionTitle={() => t('report.skippedTitle')}
        renderRow={({ rowNumber, name, reason }) => (
          <SettingRow
            title={joinDetails(
              isFile && t('report.row', { number: rowNumber }),
              name,
            )}
            hint={reason}
          />
        )}
      />
      <ScreenFooter>
        <Button
          variant="secondary"
          title={t('report.restart')}
          onPress={onRestart}
        />
        <Button title={t('actions.done')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
