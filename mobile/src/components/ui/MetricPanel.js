import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

/** Each metric is `{ label, value, color?, onPress? }`. Up to four counts, or two amounts, fit in one panel. */
export function MetricPanel({ metrics }) {
  return (
    <View className="flex-row rounded-xl bg-surface py-3">
      {metrics.map(({ label, value, color, onPress }, index) => (
        <Pressable
          key={label}
          role={onPress ? 'button' : 'group'}
          aria-label={`${label}: ${value}`}
          onPress={onPress}
          className={`min-h-11 flex-1 items-center gap-0.5 px-1 ${index > 0 ? 'border-l-hairline border-line' : ''} ${onPress ? 'active:opacity-60' : ''}`}
        >
          <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="secondary" className="text-center">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
