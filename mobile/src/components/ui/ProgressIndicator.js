import { View } from 'react-native';

/** `progress` is from 0 to 1. */
export function ProgressIndicator({ progress, label }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-fill"
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
