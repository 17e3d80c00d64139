import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { maskCardNumbers } from './maskCardNumbers';

/** Each keystroke goes to `form`, so closing the sheet loses nothing. */
function NoteField({ form }) {
  const { t } = useTranslation('charge');
  const [text, setText] = useState(form.getValues().note);
  return (
    <TextField
      label={t('note.title')}
      isLabelHidden
      placeholder={t('note.placeholder')}
      hint={
        text.length < MAX_NOTE_LENGTH
          ? t('note.hint')
          : t('validation.tooLong', { limit: MAX_NOTE_LENGTH })
      }
      autoFocus
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={text}
      onChangeText={nextText => {
        setText(nextText);
        form.updateValues({ note: maskCardNumbers(nextText.trim()) });
      }}
    />
  );
}

export function NoteSheet({ form, isOpen, onClose }) {
  const { t } = useTranslation('charge');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('note.title')}>
      <NoteField form={form} />
      <Button title={t('actions.done')} onPress={onClose} />
    </Sheet>
  );
}
