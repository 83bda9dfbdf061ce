import { TextInput } from 'react-native';
import { colors } from '../../theme/colors';
import { FieldLayout, getInputClasses } from './FieldLayout';

export function LabeledTextInput({ label, isOptional, hint, error, multiline = false, ...inputProps }) {
  return (
    <FieldLayout label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colors.tertiary}
        className={`px-3 py-2 text-[15px] text-primary ${getInputClasses(error)} ${multiline ? 'h-28' : ''}`}
        {...inputProps}
      />
    </FieldLayout>
  );
}
