import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { AppText, IconAction, OutlineIcon } from '../ui';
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
  const displayText = valueText || placeholder || t('common.select');

  function openPicker() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <FieldLayout ref={ref} label={label} isOptional={isOptional} hint={hint} error={error}>
      <View className={`flex-row items-center ${getInputClasses(error)}`}>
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
