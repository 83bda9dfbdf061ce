import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { LONG_PRESS_MS } from './useDragSelection';

export const CELL_STYLES = {
  assigned: { className: 'bg-accent-soft', color: 'accent' },
  draft: { className: 'border border-dashed border-warning bg-warning-soft', color: 'warning' },
  rest: { className: 'bg-page', color: 'secondary' },
  default: { className: '', color: 'tertiary' },
  empty: { className: 'border-hairline border-line' },
  unemployed: { className: 'bg-fill' },
};

// Pressable skips onPress after a long press, so the touch that starts a drag is never also a tap.
const LONG_PRESS_PROPS = { delayLongPress: LONG_PRESS_MS - 50, onLongPress: () => {} };

/** `marginLeft` is the width of the unmounted cells before this one. */
export const ScheduleCell = memo(function ScheduleCellContent({
  row,
  cell,
  label,
  width,
  marginLeft,
  onPressDay,
}) {
  const { date, kind, lines, leaveLabel, isDraft } = cell;
  const { className, color } = CELL_STYLES[isDraft ? 'draft' : kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={kind === 'unemployed'}
      onPress={() => onPressDay(row, date)}
      className="min-h-[52px] px-px py-1 active:opacity-60"
      style={{ width, marginLeft }}
      {...LONG_PRESS_PROPS}
    >
      <View className={`grow justify-center rounded-md ${className}`}>
        {lines.map((line, index) => (
          <AppText key={index} variant="caption" color={color} numberOfLines={3} className="text-center">
            {line}
          </AppText>
        ))}
        {leaveLabel && (
          <AppText variant="caption" color="danger" className="text-center">
            {leaveLabel}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});
