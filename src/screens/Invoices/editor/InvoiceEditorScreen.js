import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { useInvoice } from '../../../api/invoices';
import { SetupBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { TotalFooter } from '../../../components/Documents/TotalFooter';
import { useInitialValues } from '../../../components/Documents/useInitialValues';
import { ScreenHeader } from '../../../components/Header';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen, ScreenBody } from '../../../components/Screen';
import { MessageState, QueryFallback } from '../../../components/StateViews';
import { spacing } from '../../../constants/layout';
import {
  DeleteDraftButton,
  DraftBanner,
  useOpenedDraft,
} from '../../../drafts';
import { useDates } from '../../../hooks/useDates';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { isTemplate } from '../../../utils/invoiceText';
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
        <OfflineNotice
          message={t(isOnServer ? 'detail.offline' : 'editor.offline')}
        />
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
          <DeleteDraftButton
            draftId={draftId}
            onDeleted={() => leaveEditor(null)}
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
  const draft = useOpenedDraft(draftId);
  const sourceId = id ?? duplicateOfId;
  const sourceQuery = useInvoice(sourceId, { enabled: Boolean(sourceId) });
  const title = t(id || draft ? 'editor.editTitle' : 'editor.newTitle');

  const initialValues = useInitialValues(sourceQuery, invoice => {
    if (draft) {
      return pickInvoiceValues({ ...draft.body, ...draft.editorState });
    }
    if (!invoice) {
      return buildEmptyInvoice(account, dates, customer);
    }
    return id
      ? pickInvoiceValues(invoice)
      : buildDuplicateValues(invoice, dates);
  });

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
