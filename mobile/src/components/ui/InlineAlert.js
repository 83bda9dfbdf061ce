import { Pressable, View } from 'react-native';
import { colors } from '../../theme/colors';
import { AppText } from './AppText';
import { OutlineIcon } from './OutlineIcon';

const ICONS = { accent: 'info', success: 'check-circle', warning: 'alert-triangle', danger: 'alert-circle' };

/** `action` is `{ label, onPress }`. */
export function InlineAlert({ color = 'accent', title, message, action }) {
  return (
    <View className="flex-row gap-3 rounded-xl p-3" style={{ backgroundColor: colors[`${color}-soft`] }}>
      <OutlineIcon name={ICONS[color]} size={18} color={color} />
      <View className="flex-1 gap-0.5">
        {Boolean(title) && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="footnote" color={color}>
            {message}
          </AppText>
        )}
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-3 min-h-11 justify-center active:opacity-60"
          >
            <AppText variant="label" color={color} className="underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
