import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { useInvoice } from '../../../api/invoices';
import { Banner, SetupBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ScreenHeader } from '../../../components/Header';
import { Screen, ScreenBody } from '../../../components/Screen';
import { MessageState, QueryFallback } from '../../../components/StateViews';
import { spacing } from '../../../constants/layout';
import { DraftBanner, useDeleteDraft, useOpenedDraft } from '../../../drafts';
import { useDates } from '../../../hooks/useDates';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { TotalFooter } from '../../Documents/TotalFooter';
import { isTemplate } from '../invoiceText';
import { AttachmentsField } from './AttachmentsField';
import { InvoiceFields } from './InvoiceFields';
import {
  buildDuplicateValues,
  buildEmptyInvoice,
  pickInvoiceValues,
} from './invoiceForm';
import { useInvoiceEditor } from './useInvoiceEditor';

function InvoiceForm({ title, initialValues, id, draftId }) {
  const { t } = useTranslation('invoices');
  const { canTakePayments } = useAccount();
  const isOnline = useIsOnline();
  const deleteDraft = useDeleteDraft();
  const { form, submit, leaveEditor, uploads, isOnServer, pendingIntent } =
    useInvoiceEditor({ initialValues, id, draftId });
  const canSave = isOnServer ? isOnline : canTakePayments;
  const isSending = pendingIntent === 'send';

  return (
    <Screen>
      <ScreenHeader
        title={title}
        action={
          <Chip
            isOnDark
            title={t(
              pendingIntent === 'save' ? 'editor.saving' : 'editor.save',
            )}
            disabled={!canSave || form.isSubmitting}
            onPress={() => submit('save')}
          />
        }
      />
      <ScreenBody>
        <SetupBanner />
        <DraftBanner draftId={draftId} />
        {!isOnline && (
          <Banner
            tone="info"
            icon="cloud-off-outline"
            message={t(isOnServer ? 'editor.offlineSaved' : 'editor.offline')}
          />
        )}
        <View style={[styles.fields, form.isSubmitting && styles.locked]}>
          <InvoiceFields form={form}>
            <AttachmentsField
              form={form}
              uploads={uploads}
              onRetry={() => submit('upload')}
            />
          </InvoiceFields>
        </View>
        {draftId && !isOnServer && (
          <Button
            variant="text"
            title={t('documents:drafts.delete')}
            onPress={async () =>
              (await deleteDraft(draftId)) && leaveEditor(null)
            }
          />
        )}
      </ScreenBody>
      <TotalFooter values={form.values}>
        <Button
          icon="send-outline"
          title={t(isTemplate(form.values) ? 'send.start' : 'send.action')}
          disabled={
            !isOnline || !canTakePayments || (form.isSubmitting && !isSending)
          }
          isLoading={isSending}
          onPress={() => submit('send')}
        />
      </TotalFooter>
    </Screen>
  );
}

export function InvoiceEditorScreen({ route }) {
  const { id, duplicateOfId, draftId, customer } = route.params ?? {};
  const { t } = useTranslation('invoices');
  const account = useAccount();
  const dates = useDates();
  const isOnline = useIsOnline();
  const draft = useOpenedDraft(draftId);
  const sourceId = id ?? duplicateOfId;
  const sourceQuery = useInvoice(sourceId, { enabled: Boolean(sourceId) });
  const title = t(id || draft ? 'editor.editTitle' : 'editor.newTitle');

  function buildInitialValues() {
    if (draft) {
      return pickInvoiceValues({ ...draft.body, ...draft.editorState });
    }
    if (!sourceId) {
      return buildEmptyInvoice(account, dates, customer);
    }
    // Saving replaces every field, so a cached copy is used only when no newer one is coming.
    const invoice = sourceQuery.data;
    if (!invoice || (isOnline && sourceQuery.isFetching)) {
      return null;
    }
    return id
      ? pickInvoiceValues(invoice)
      : buildDuplicateValues(invoice, dates);
  }

  // Set once, so that a later refetch of the source does not touch the form.
  const [initialValues, setInitialValues] = useState(buildInitialValues);
  const loadedValues = initialValues ?? buildInitialValues();
  if (loadedValues !== initialValues) {
    setInitialValues(loadedValues);
  }

  if (initialValues && account.can('invoices')) {
    return (
      <InvoiceForm
        title={title}
        initialValues={initialValues}
        id={id}
        draftId={draft?.id}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        {account.can('invoices') ? (
          <QueryFallback query={sourceQuery} />
        ) : (
          <MessageState
            icon="lock-outline"
            title={t('errors.forbiddenTitle')}
            message={t('editor.forbidden')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gap },
  // An edit during a save or an upload would be neither saved nor kept.
  locked: { pointerEvents: 'none' },
});
