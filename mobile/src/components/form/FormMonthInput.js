import { getYear, listMonths } from '@lingban/domain/dates';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../utils/useToday';
import { ActionButton, BottomSheet, PeriodSelector } from '../ui';
import { PickerField } from './PickerField';

function MonthSheet({ title, value, onSelect, onClose }) {
  const { formatMonth } = useFormatters();
  const today = useToday();
  const [year, setYear] = useState(getYear(value || today));

  function selectMonth(month) {
    onClose();
    onSelect(month);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <PeriodSelector label={year} onStep={step => setYear(year + step)} />
      <View className="flex-row flex-wrap gap-2">
        {listMonths(`${year}-01`, `${year}-12`).map(month => (
          <ActionButton
            key={month}
            label={formatMonth(month)}
            variant={month === value ? 'primary' : 'secondary'}
            onPress={() => selectMonth(month)}
            className="grow basis-[45%]"
          />
        ))}
      </View>
    </BottomSheet>
  );
}

/** Holds a YYYY-MM month. */
export function FormMonthInput({ name, label, ...fieldProps }) {
  const { formatMonth } = useFormatters();
  const { field, fieldState } = useController({ name });
  return (
    <PickerField
      ref={field.ref}
      label={label}
      icon="calendar"
      valueText={field.value && formatMonth(field.value)}
      error={fieldState.error}
      onClear={() => field.onChange(null)}
      renderPicker={closePicker => (
        <MonthSheet title={label} value={field.value} onSelect={field.onChange} onClose={closePicker} />
      )}
      {...fieldProps}
    />
  );
}
