import { v4 as createUuid } from 'uuid';

import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../../constants/limits';
import i18n from '../../../i18n';
import { joinDetails } from '../../../utils/bidi';

const MEGABYTE = 1024 * 1024;

function findRefusalKey(file, attachmentCount) {
  if (attachmentCount >= MAX_ATTACHMENT_COUNT) {
    return 'tooMany';
  }
  return file.size > MAX_ATTACHMENT_BYTES ? 'tooLarge' : null;
}

/**
 * Returns `attachments` with the PickedFiles that are within the limits, and a message for each
 * of the others. The server checks the content of a file when it is uploaded.
 *
 * @param {import('./invoiceForm').EditorAttachment[]} attachments
 */
export function addPickedFiles(attachments, files) {
  const result = { attachments: [...attachments], refusals: [] };
  for (const file of files) {
    const refusalKey = findRefusalKey(file, result.attachments.length);
    if (refusalKey) {
      result.refusals.push(
        i18n.t(`invoices:attachments.${refusalKey}`, {
          name: joinDetails(file.name),
          limit: MAX_ATTACHMENT_COUNT,
          size: MAX_ATTACHMENT_BYTES / MEGABYTE,
        }),
      );
    } else {
      result.attachments.push({
        id: createUuid(),
        fileName: file.name,
        mime: file.type,
        sizeBytes: file.size,
        file,
      });
    }
  }
  return result;
}
