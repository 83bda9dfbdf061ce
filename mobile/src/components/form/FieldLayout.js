import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText, useScrollIntoView } from '../ui';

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
        <AppText role="alert" variant="footnote" color="danger" className="px-1">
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
