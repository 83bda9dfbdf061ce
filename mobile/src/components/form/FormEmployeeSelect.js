import { useTranslation } from 'react-i18next';
import { useEmployee } from '../../services/employees.service';
import { EmployeePickerSheet } from '../EmployeePickerSheet';
import { PickerField } from './PickerField';
import { useSelectionField } from './useSelectionField';

/** Holds an employee ID, or an array of them if `isMultiple`. */
export function FormEmployeeSelect({ name, label, isMultiple = false, filters, ...fieldProps }) {
  const { t } = useTranslation();
  const { ref, selectedValues, error, selectValue, clearSelection } = useSelectionField(name, isMultiple);
  const { data: firstEmployee } = useEmployee(selectedValues[0]);
  const selectedCount = selectedValues.length;
  return (
    <PickerField
      ref={ref}
      label={label}
      valueText={selectedCount > 1 ? t('common.selectedCount', { selectedCount }) : firstEmployee?.name}
      error={error}
      onClear={clearSelection}
      renderPicker={closePicker => (
        <EmployeePickerSheet
          title={label}
          filters={filters}
          selectedIds={selectedValues}
          isMultiple={isMultiple}
          onSelect={employee => selectValue(employee.id)}
          onClose={closePicker}
        />
      )}
      {...fieldProps}
    />
  );
}
