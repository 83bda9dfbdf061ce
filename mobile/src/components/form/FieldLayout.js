import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { hideToast } from '../../utils/toast';
import { AppText, useScrollIntoView } from '../ui';

/** The `type` of a field error that holds the whole message of a refusal. */
export const REFUSAL_ERROR_TYPE = 'refusal';

export function getInputClasses(error) {
  return `min-h-12 rounded-[10px] border bg-surface ${error ? 'border-danger' : 'border-outline'}`;
}

/**
 * react-hook-form calls `focus()` on the ref of the first invalid field. An input without a TextInput passes
 * that `ref` here, where `focus()` scrolls to the field.
 */
export function FieldLayout({ ref, label, isOptional = false, hint, error, children }) {
  const { t } = useTranslation();
  const scrollIntoView = useScrollIntoView();
  const containerRef = useRef(null);
  const showsRefusal = error?.type === REFUSAL_ERROR_TYPE;

  // The refusal's toast would repeat the message, and cover a field at the top of the screen.
  useEffect(() => {
    if (showsRefusal) {
      hideToast();
    }
  }, [showsRefusal]);

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (containerRef.current) {
        scrollIntoView?.(containerRef.current);
      }
    },
  }));

  return (
    <View ref={containerRef} className="gap-1.5">
      {Boolean(label) && (
        <AppText variant="label" color="secondary" className="px-1">
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </AppText>
      )}
      {children}
      {error && (
        <AppText role="alert" aria-live="polite" variant="footnote" color="danger" className="px-1">
          {error.message}
        </AppText>
      )}
      {Boolean(hint) && (
        <AppText variant="caption" color="secondary" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
