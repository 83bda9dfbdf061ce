import { TextInput } from 'react-native';
import { colors } from '../../theme/colors';
import { FieldLayout, getInputClasses } from './FieldLayout';

export function LabeledTextInput({ label, isOptional, hint, error, multiline = false, ...inputProps }) {
  return (
    <FieldLayout label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        // iOS moves a multiline input above the keyboard only if the input does not scroll by itself.
        scrollEnabled={!multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colors.tertiary}
        className={`px-3 py-2 text-[15px] text-primary ${getInputClasses(error)} ${multiline ? 'min-h-28' : ''}`}
        {...inputProps}
      />
    </FieldLayout>
  );
}
