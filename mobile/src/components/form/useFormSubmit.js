import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/httpClient';
import { hideToast, showErrorToast } from '../../utils/toast';
import { REFUSAL_ERROR_TYPE } from './FieldLayout';

/** Returns a submit function that ignores a second tap and shows a refusal's `fields` at their inputs. */
export function useFormSubmit(form, onSubmit) {
  const { t } = useTranslation();
  const isSubmittingRef = useRef(false);
  const hasValidationToastRef = useRef(false);

  // The validation toast refers to this form's fields, so it closes with the form.
  useEffect(
    () => () => {
      if (hasValidationToastRef.current) {
        hideToast();
      }
    },
    [],
  );

  function showValidationToast() {
    hasValidationToastRef.current = true;
    showErrorToast(t('common.form.checkFields'));
  }

  function setFieldErrors(refusal) {
    Object.entries(refusal.fields ?? {}).forEach(([name, message], index) => {
      const type = message === refusal.serverMessage ? REFUSAL_ERROR_TYPE : undefined;
      form.setError(name, { type, message }, { shouldFocus: index === 0 });
    });
  }

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    // The previous attempt's error no longer applies.
    hideToast();
    hasValidationToastRef.current = false;
    try {
      await form.handleSubmit(values => onSubmit(values), showValidationToast)();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      setFieldErrors(error);
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
