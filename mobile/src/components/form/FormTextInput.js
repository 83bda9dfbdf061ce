import { useController } from 'react-hook-form';
import { LabeledTextInput } from './LabeledTextInput';

/** Holds text. An amount is text too, with `inputMode="decimal"`. */
export function FormTextInput({ name, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <LabeledTextInput
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error}
      {...inputProps}
    />
  );
}
