import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, SectionLabel } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { AddRow } from '../../../components/SettingRow';
import { showErrorToast, showToast } from '../../../components/Toast';
import { colors } from '../../../constants/colors';
import { radii, spacing } from '../../../constants/layout';
import { MAX_ATTACHMENT_COUNT } from '../../../constants/limits';
import { useAdapters } from '../../../hooks/useAdapters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../utils/bidi';
import { formatFileSize, getFileIcon } from '../../../utils/invoiceText';
import { addPickedFiles } from './attachmentRules';

function ProgressBar({ progress }) {
  const { t } = useTranslation('invoices');
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('attachments.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

function AttachmentStatus({ attachment, upload }) {
  const { t } = useTranslation('invoices');
  if (upload.error) {
    return (
      <Caption role="alert" color={colors.error}>
        {upload.error}
      </Caption>
    );
  }
  if (attachment.file && upload.progress !== undefined) {
    return <ProgressBar progress={upload.progress} />;
  }
  return (
    <Caption>
      {joinDetails(
        formatFileSize(attachment.sizeBytes),
        attachment.file && t('attachments.waiting'),
      )}
    </Caption>
  );
}

function AttachmentRow({ attachment, upload = {}, onRetry, onRemove }) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const name = attachment.fileName;
  return (
    <View style={styles.row}>
      <IconTile
        name={
          upload.error ? 'alert-circle-outline' : getFileIcon(attachment.mime)
        }
        tone={upload.error ? 'error' : 'gold'}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {joinDetails(name)}
        </AppText>
        <AttachmentStatus attachment={attachment} upload={upload} />
      </View>
      {upload.isRetryable && (
        <IconButton
          variant="plain"
          icon="refresh"
          label={t('attachments.retry', { name })}
          disabled={!isOnline}
          onPress={onRetry}
        />
      )}
      <IconButton
        variant="plain"
        icon="close"
        label={t('attachments.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

/** The attachments of a Formik `form` with InvoiceValues. `uploads` comes from useInvoiceSaver. */
export function AttachmentsField({ form, uploads, onRetry }) {
  const { t } = useTranslation('invoices');
  const { documentPicker, imagePicker } = useAdapters();
  const isOnline = useIsOnline();
  const [refusals, setRefusals] = useState([]);
  const { attachments } = form.values;
  const isFull = attachments.length >= MAX_ATTACHMENT_COUNT;

  const pickFiles = () =>
    documentPicker.pickFiles({ kind: 'attachment', allowMultiple: true });
  const pickPhoto = async () => [await imagePicker.pickImage()].filter(Boolean);

  async function addFiles(pick) {
    try {
      const result = addPickedFiles(attachments, await pick());
      form.setFieldValue('attachments', result.attachments);
      setRefusals(result.refusals);
      if (result.refusals.length > 0) {
        showToast(result.refusals[0], 'error');
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  function removeAttachment(removedAttachment) {
    setRefusals([]);
    form.setFieldValue(
      'attachments',
      attachments.filter(attachment => attachment !== removedAttachment),
    );
  }

  return (
    <>
      <SectionLabel role="heading">{t('attachments.title')}</SectionLabel>
      <RowGroup>
        {attachments.map(attachment => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            upload={uploads[attachment.id]}
            onRetry={onRetry}
            onRemove={() => removeAttachment(attachment)}
          />
        ))}
        {!isFull && (
          <AddRow
            title={t('attachments.addFile')}
            disabled={!isOnline}
            onPress={() => addFiles(pickFiles)}
          />
        )}
        {!isFull && (
          <AddRow
            title={t('attachments.addPhoto')}
            disabled={!isOnline}
            onPress={() => addFiles(pickPhoto)}
          />
        )}
      </RowGroup>
      {refusals.length > 0 && (
        <Banner tone="error" message={refusals.join('\n')} />
      )}
      <Caption style={styles.hint}>
        {t(isOnline ? 'attachments.hint' : 'attachments.offline')}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingStart: spacing.gutter,
    paddingEnd: 4,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1, marginStart: spacing.gap, gap: 1 },
  track: {
    height: 6,
    marginVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  fill: { height: 6, backgroundColor: colors.goldOnLight },
  hint: { marginHorizontal: 4, marginTop: -6 },
});
