import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { OptionSheet } from './OptionSheet';
import { OutlineIcon } from './OutlineIcon';

/** A list filter. `value` is undefined while it filters nothing. */
export function FilterChip({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const color = selectedOption ? 'accent' : 'secondary';
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedOption?.label ?? t('common.all')}`}
        onPress={() => setOpen(true)}
        className="min-h-11 shrink justify-center active:opacity-70"
      >
        <View
          className={`flex-row items-center gap-1 rounded-full px-3 py-2 ${selectedOption ? 'bg-accent-soft' : 'bg-page'}`}
        >
          <AppText variant="footnote" color={color} numberOfLines={1} className="shrink">
            {selectedOption?.label ?? label}
          </AppText>
          <OutlineIcon name="chevron-down" size={14} color={color} />
        </View>
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: t('common.all') }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
