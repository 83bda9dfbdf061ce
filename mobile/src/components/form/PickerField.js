import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { AppText, IconAction, OutlineIcon, useScrollIntoView } from '../ui';
import { FieldLayout, getInputClasses } from './FieldLayout';

/** A field that shows `valueText` and, once tapped, `renderPicker(closePicker)`. An optional one can be cleared. */
export function PickerField({
  ref,
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  isOptional,
  hint,
  error,
  onClear,
  renderPicker,
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const scrollIntoView = useScrollIntoView();
  const inputRef = useRef(null);
  const displayText = valueText || placeholder || t('common.select');

  // react-hook-form calls focus() on the first invalid field, which may be scrolled out of view.
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current && scrollIntoView?.(inputRef.current) }));

  function openPicker() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <FieldLayout label={label} isOptional={isOptional} hint={hint} error={error}>
      <View ref={inputRef} className={`flex-row items-center ${getInputClasses(error)}`}>
        <Pressable
          role="button"
          aria-label={`${label}: ${displayText}`}
          onPress={openPicker}
          className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
        >
          <AppText color={valueText ? 'primary' : 'tertiary'} className="flex-1">
            {displayText}
          </AppText>
          <OutlineIcon name={icon} size={18} color="tertiary" />
        </Pressable>
        {isOptional && Boolean(valueText) && (
          <IconAction icon="x" label={t('common.clear')} color="tertiary" onPress={onClear} />
        )}
      </View>
      {isOpen && renderPicker(() => setOpen(false))}
    </FieldLayout>
  );
}
