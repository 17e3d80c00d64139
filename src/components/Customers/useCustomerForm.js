import * as yup from 'yup';

import { useSaveCustomer } from '../../api/customers';
import { useApiForm } from '../../hooks/useApiForm';
import {
  emailRule,
  nameRule,
  noteRule,
  optionalEmailRule,
  optionalNameRule,
} from '../../utils/validation';

const validationSchema = yup.object({
  name: nameRule,
  email: optionalEmailRule,
  phone: optionalNameRule,
  notes: noteRule,
  address: noteRule,
  taxNumber: optionalNameRule,
});
const schemaWithEmail = validationSchema.shape({ email: emailRule });

/** Edits `customer` if it has an id; otherwise its fields prefill a new customer. */
export function useCustomerForm({ customer, requiresEmail = false, onSaved }) {
  const saveCustomer = useSaveCustomer(customer?.id);
  return useApiForm({
    initialValues: {
      name: customer?.name ?? '',
      email: customer?.email ?? '',
      phone: customer?.displayPhone ?? '',
      notes: customer?.notes ?? '',
      address: customer?.address ?? '',
      taxNumber: customer?.taxNumber ?? '',
    },
    validationSchema: requiresEmail ? schemaWithEmail : validationSchema,
    async onSubmit(values) {
      onSaved(
        await saveCustomer.mutateAsync({
          ...values,
          email: values.email.trim() || null,
          phone: values.phone.trim() || null,
          taxNumber: values.taxNumber.trim() || null,
        }),
      );
    },
  });
}
