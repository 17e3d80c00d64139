import { getIn, useFormik } from 'formik';

import { showErrorToast } from '../components/Toast';

/**
 * Formik with the server's refusals: a message for a field in `initialValues` appears beside that
 * field, and any other error as a toast. The typed values stay either way.
 *
 * @param {import('formik').FormikConfig<object>} config `onSubmit` may reject with an ApiError.
 */
export function useApiForm({ onSubmit, ...config }) {
  return useFormik({
    ...config,
    async onSubmit(values, helpers) {
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        const fieldErrors = Object.entries(error.fields ?? {}).filter(
          ([path]) => getIn(values, path) !== undefined,
        );
        for (const [path, message] of fieldErrors) {
          helpers.setFieldError(path, message);
        }
        if (fieldErrors.length === 0) {
          showErrorToast(error);
        }
      }
    },
  });
}
