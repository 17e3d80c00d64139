import { useEffect, useRef } from 'react';

import { FormField } from './TextField';

/**
 * A FormField for a form that scrolls. After a refused submit the first invalid field, in the order
 * of `form.values`, takes the focus, which scrolls it and its error into view.
 */
export function FocusingFormField({ form, name, ...fieldProps }) {
  const { values, errors, isSubmitting, submitCount } = form;
  const inputRef = useRef(null);
  const handledSubmitCount = useRef(submitCount);
  const isFirstInvalid = Object.keys(values).find(key => errors[key]) === name;

  useEffect(() => {
    if (!isSubmitting && submitCount !== handledSubmitCount.current) {
      handledSubmitCount.current = submitCount;
      if (isFirstInvalid) {
        inputRef.current.focus();
      }
    }
  }, [isFirstInvalid, isSubmitting, submitCount]);

  return <FormField ref={inputRef} form={form} name={name} {...fieldProps} />;
}
