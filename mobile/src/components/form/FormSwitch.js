import { useController } from 'react-hook-form';
import { ListSection, SwitchItem } from '../ui';
import { FieldLayout } from './FieldLayout';

export function FormSwitch({ name, label, hint }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldLayout ref={field.ref} error={fieldState.error}>
      <ListSection>
        <SwitchItem title={label} subtitle={hint} value={Boolean(field.value)} onChange={field.onChange} />
      </ListSection>
    </FieldLayout>
  );
}
