import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateInvoice, useUploadAttachment } from '../../../api/invoices';
import { getErrorMessage } from '../../../components/Toast';
import { useCreateDocument } from '../../../drafts';
import { buildEditorState, buildInvoiceBody } from './invoiceForm';

/**
 * The state of one file's upload: `progress` from 0 to 1, or the `error` that ended it.
 * @typedef {{progress?: number, error?: string, isRetryable?: boolean}} Upload
 */

/**
 * Saves an editor's values as a draft, then uploads its new files one by one.
 *
 * `saveInvoice(values)` resolves with `{invoiceId, attachments}`. `invoiceId` is null when the
 * draft is only on this phone. An attachment still has its `file` if the upload failed, and then
 * `uploads[attachment.id]` says why.
 *
 * @param {{id?: string, draftId?: string}} source The server's draft or the local draft to edit.
 */
export function useInvoiceSaver({ id, draftId }) {
  const { t } = useTranslation('invoices');
  const createDocument = useCreateDocument('invoice', draftId);
  const updateInvoice = useUpdateInvoice();
  const uploadAttachment = useUploadAttachment();
  const [savedId, setSavedId] = useState(id ?? null);
  /** @type {[Object<string, Upload>, Function]} */
  const [uploads, setUploads] = useState({});

  const setUpload = (attachmentId, upload) =>
    setUploads(current => ({ ...current, [attachmentId]: upload }));

  async function saveFields(values) {
    const body = buildInvoiceBody(values);
    const invoice = savedId
      ? await updateInvoice.mutateAsync({ id: savedId, ...body })
      : await createDocument({
          body,
          title: values.recipientName,
          editorState: buildEditorState(values),
        });
    return invoice?.id ?? null;
  }

  /** Returns the stored attachment, or `attachment` itself if the upload failed. */
  async function uploadFile(invoiceId, attachment) {
    const { id: attachmentId, file } = attachment;
    if (!invoiceId) {
      const error = t('attachments.notUploaded');
      setUpload(attachmentId, { error, isRetryable: true });
      return attachment;
    }
    setUpload(attachmentId, { progress: 0 });
    try {
      const storedAttachment = await uploadAttachment.mutateAsync({
        invoiceId,
        attachmentId,
        file,
        onProgress: progress => setUpload(attachmentId, { progress }),
      });
      setUpload(attachmentId, { progress: 1 });
      return storedAttachment;
    } catch (error) {
      setUpload(attachmentId, {
        error: getErrorMessage(error),
        isRetryable: error.isOutcomeUnknown,
      });
      return attachment;
    }
  }

  async function saveInvoice(values) {
    const invoiceId = await saveFields(values);
    setSavedId(invoiceId);
    const attachments = [];
    for (const attachment of values.attachments) {
      attachments.push(
        attachment.file ? await uploadFile(invoiceId, attachment) : attachment,
      );
    }
    return { invoiceId, attachments };
  }

  return { saveInvoice, savedId, uploads };
}
