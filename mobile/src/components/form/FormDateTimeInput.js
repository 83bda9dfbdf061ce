import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../utils/useToday';
import { PickerField } from './PickerField';

function DevicePickerField({ name, label, mode, initialValue, formatValue, ...fieldProps }) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDevice().components;
  const { field, fieldState } = useController({ name });

  function renderPicker(closePicker) {
    function confirmValue(value) {
      closePicker();
      field.onChange(value);
    }
    return (
      <DateTimePicker
        mode={mode}
        value={field.value || initialValue}
        language={i18n.language}
        title={label}
        confirmLabel={t('common.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmValue}
        onCancel={closePicker}
      />
    );
  }

  return (
    <PickerField
      ref={field.ref}
      label={label}
      valueText={field.value && formatValue(field.value)}
      error={fieldState.error}
      onClear={() => field.onChange(null)}
      renderPicker={renderPicker}
      {...fieldProps}
    />
  );
}

/** Holds a YYYY-MM-DD date. */
export function FormDateInput(props) {
  const { formatDate } = useFormatters();
  return (
    <DevicePickerField
      mode="date"
      icon="calendar"
      initialValue={useToday()}
      formatValue={formatDate}
      {...props}
    />
  );
}

/** Holds an HH:mm time. */
export function FormTimeInput(props) {
  return <DevicePickerField mode="time" icon="clock" initialValue="09:00" formatValue={String} {...props} />;
}
