import { View } from 'react-native';
import { colors } from '../../theme/colors';
import { AppText } from './AppText';

/** `color` is "success", "warning", "danger", "accent" or "secondary". */
export function StatusIndicator({ label, color = 'secondary' }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
      <AppText variant="footnote" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
