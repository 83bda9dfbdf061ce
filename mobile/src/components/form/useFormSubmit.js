import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/httpClient';
import { hideToast, showErrorToast } from '../../utils/toast';

/** Returns a submit function that ignores a second tap and shows a refusal's `fields` at their inputs. */
export function useFormSubmit(form, onSubmit) {
  const { t } = useTranslation();
  const isSubmittingRef = useRef(false);

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    // The previous attempt's error no longer applies.
    hideToast();
    try {
      await form.handleSubmit(
        values => onSubmit(values),
        () => showErrorToast(t('common.form.checkFields')),
      )();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      Object.entries(error.fields ?? {}).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
