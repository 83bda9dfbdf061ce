import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../components/ui/ActionButton';
import { BottomSheet } from '../components/ui/BottomSheet';
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValue';

export function DateTimePicker({
  mode,
  value,
  language,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));

  const footer = (
    <>
      <ActionButton label={confirmLabel} onPress={() => onConfirm(formatPickerValue(mode, selectedDate))} />
      <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onCancel}>
      <View className="items-center">
        <NativeDateTimePicker
          accessibilityLabel={title}
          mode={mode}
          display="spinner"
          locale={language}
          timeZoneName={PICKER_TIME_ZONE}
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </BottomSheet>
  );
}
