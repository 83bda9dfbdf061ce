import { useController } from 'react-hook-form';
import { ListSection, SwitchItem } from '../ui';

export function FormSwitch({ name, label, hint }) {
  const { field, fieldState } = useController({ name });
  return (
    <ListSection note={fieldState.error?.message}>
      <SwitchItem title={label} subtitle={hint} value={Boolean(field.value)} onChange={field.onChange} />
    </ListSection>
  );
}
