import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValue';

// The system dialog has no title and follows the system language, so `title` and `language` are unused.
export function DateTimePicker({ mode, value, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent(date => onConfirm(formatPickerValue(mode, date)));
  const cancelSelection = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, confirmLabel, cancelLabel]);

  return null;
}
