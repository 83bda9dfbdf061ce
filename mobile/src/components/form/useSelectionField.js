import { useController } from 'react-hook-form';
import { toggleValue } from '../../utils/toggleValue';

/** Binds a picker to a field that holds one value, or an array of values if `isMultiple`. */
export function useSelectionField(name, isMultiple) {
  const { field, fieldState } = useController({ name });
  const selectedValues = [field.value ?? []].flat();
  return {
    ref: field.ref,
    selectedValues,
    error: fieldState.error,
    selectValue: value => field.onChange(isMultiple ? toggleValue(selectedValues, value) : value),
    clearSelection: () => field.onChange(isMultiple ? [] : null),
  };
}
