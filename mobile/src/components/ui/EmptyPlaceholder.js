import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { OutlineIcon } from './OutlineIcon';

/** `action` is `{ label, onPress }`. */
export function EmptyPlaceholder({ icon = 'inbox', title, message, action }) {
  return (
    <View className="items-center gap-2 px-2 py-10">
      <OutlineIcon name={icon} size={32} color="tertiary" />
      <AppText variant="strong" className="text-center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="footnote" color="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {action && <ActionButton {...action} variant="secondary" className="mt-2" />}
    </View>
  );
}
