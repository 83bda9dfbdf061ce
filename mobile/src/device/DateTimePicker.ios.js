import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Text, View } from 'react-native';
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

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 justify-end bg-black/40">
        <View className="items-center rounded-t-xl bg-white pb-8">
          <View className="w-full flex-row items-center justify-between p-2">
            <Button title={cancelLabel} onPress={() => onCancel()} />
            <Text accessibilityRole="header">{title}</Text>
            <Button title={confirmLabel} onPress={() => onConfirm(formatPickerValue(mode, selectedDate))} />
          </View>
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
      </View>
    </Modal>
  );
}
