import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { Button } from '../Button';
import { SettingRow } from '../SettingRow';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { getVisibleError } from './documentForm';

/** Holds its own text: a sheet's props arrive one render late, which would move the caret. */
function NoteInput({ initialText, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  return (
    <TextField
      isLabelHidden
      multiline
      autoFocus
      value={text}
      error={
        text.trim().length > MAX_NOTE_LENGTH
          ? t('validation.tooLong', { limit: MAX_NOTE_LENGTH })
          : undefined
      }
      onChangeText={nextText => {
        setText(nextText);
        onChangeText(nextText);
      }}
      {...fieldProps}
    />
  );
}

/** A row that edits the text value `name` of a Formik `form` in a sheet, with `hint` below it. */
export function NoteRow({ form, name, icon, title, hint }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const text = form.values[name];
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        value={text.trim() || t('actions.add')}
        error={getVisibleError(form, name)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
        <NoteInput
          label={title}
          hint={hint}
          initialText={text}
          onChangeText={nextText => form.setFieldValue(name, nextText)}
        />
        <Button title={t('actions.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
