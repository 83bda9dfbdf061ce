import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../ui';
import { PickerField } from './PickerField';
import { useSelectionField } from './useSelectionField';

/** Each option is `{ value, label, description? }`. */
export function FormSelect({ name, label, options, isMultiple = false, emptyMessage, ...fieldProps }) {
  const { t } = useTranslation();
  const { ref, selectedValues, error, selectValue, clearSelection } = useSelectionField(name, isMultiple);
  const selectedOptions = options.filter(option => selectedValues.includes(option.value));
  return (
    <PickerField
      ref={ref}
      label={label}
      valueText={selectedOptions.map(option => option.label).join(t('common.listSeparator'))}
      error={error}
      onClear={clearSelection}
      renderPicker={closePicker => (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          emptyMessage={emptyMessage}
          onSelect={selectValue}
          onClose={closePicker}
        />
      )}
      {...fieldProps}
    />
  );
}
