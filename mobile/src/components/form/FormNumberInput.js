import { useState } from 'react';
import { useController } from 'react-hook-form';
import { LabeledTextInput } from './LabeledTextInput';

function parseNumber(text) {
  return text.trim() === '' ? null : Number(text.normalize('NFKC'));
}

/** Holds a number, or null while it is empty. */
export function FormNumberInput({ name, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const [typedText, setTypedText] = useState('');
  // The typed text stays while it parses to the value, so that "7." is not rewritten to "7".
  const text = Object.is(parseNumber(typedText), field.value) ? typedText : String(field.value ?? '');

  function handleChangeText(nextText) {
    setTypedText(nextText);
    field.onChange(parseNumber(nextText));
  }

  return (
    <LabeledTextInput
      ref={field.ref}
      inputMode="numeric"
      value={text}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      error={fieldState.error}
      {...inputProps}
    />
  );
}
