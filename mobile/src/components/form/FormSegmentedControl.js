import { useController } from 'react-hook-form';
import { SegmentedControl } from '../ui';
import { FieldLayout } from './FieldLayout';

export function FormSegmentedControl({ name, options, ...fieldProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldLayout ref={field.ref} error={fieldState.error} {...fieldProps}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </FieldLayout>
  );
}
