import { Pressable, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { AppText } from './ui';

// A cell is 45 points wide on a 360-point screen, and three Chinese characters take 36 at font scale 1.
const MAX_CAPTION_FONT_SCALE = 1.15;

/** A cell of MonthGrid: the day's number above a short `caption`. Screen readers get `description`. */
export function CalendarDay({
  date,
  description,
  caption,
  captionColor,
  isMuted,
  isSelected = false,
  onPress,
}) {
  const { formatMonthDay } = useFormatters();
  const numberColor = isMuted ? 'tertiary' : 'primary';
  return (
    <Pressable
      role="button"
      aria-label={`${formatMonthDay(date)}: ${description}`}
      aria-selected={isSelected}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-[52px] items-center py-0.5 active:opacity-60"
    >
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full ${isSelected ? 'bg-accent' : ''}`}
      >
        <AppText variant={isMuted ? 'body' : 'strong'} color={isSelected ? 'surface' : numberColor}>
          {Number(date.slice(8))}
        </AppText>
      </View>
      {Boolean(caption) && (
        <AppText
          variant="caption"
          color={captionColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          className="max-w-full"
        >
          {caption}
        </AppText>
      )}
    </Pressable>
  );
}
