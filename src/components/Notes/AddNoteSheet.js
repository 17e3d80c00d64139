import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import * as yup from 'yup';

import { useAddNote } from '../../api/notes';
import { useApiForm } from '../../hooks/useApiForm';
import { getRequiredMessage, noteRule } from '../../utils/validation';
import { OnlineButton } from '../OnlineButton';
import { Sheet } from '../Sheet';
import { FormField } from '../TextField';
import { showToast } from '../Toast';

const validationSchema = yup.object({
  body: noteRule.required(getRequiredMessage),
});

function NoteForm({ subject, unsavedNoteRef, onSaved }) {
  const { t } = useTranslation('notes');
  const addNote = useAddNote(subject);
  const form = useApiForm({
    initialValues: { body: unsavedNoteRef.current?.body ?? '' },
    validationSchema,
    async onSubmit() {
      await addNote.mutateAsync(unsavedNoteRef.current);
      unsavedNoteRef.current = null;
      showToast(t('added'));
      onSaved();
    },
  });

  function changeBody(body) {
    // The id changes with the text, so a retry of the same text adds one note.
    unsavedNoteRef.current = { id: createUuid(), body };
    form.setFieldValue('body', body);
  }

  return (
    <>
      <FormField
        form={form}
        name="body"
        label={t('field')}
        isLabelHidden
        placeholder={t('placeholder')}
        hint={t('hint')}
        multiline
        autoFocus
        onChangeText={changeBody}
      />
      <OnlineButton
        title={t('save')}
        isLoading={form.isSubmitting || addNote.isSuccess}
        onPress={form.submitForm}
      />
    </>
  );
}

/** Adds an internal note to `transactionId` or `payableId`. Unsaved text is there on reopening. */
export function AddNoteSheet({ isOpen, onClose, transactionId, payableId }) {
  const { t } = useTranslation('notes');
  const unsavedNoteRef = useRef(null);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('add')}>
      <NoteForm
        subject={{ transactionId, payableId }}
        unsavedNoteRef={unsavedNoteRef}
        onSaved={onClose}
      />
    </Sheet>
  );
}
