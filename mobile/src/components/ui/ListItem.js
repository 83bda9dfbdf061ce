import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { OutlineIcon } from './OutlineIcon';

const ROW_CLASSES = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-3';

/**
 * `value` is text and `status` an element, both at the right. `accessory` is a control of its own, outside
 * the pressable area. `color` marks an action row: "accent" or "danger".
 */
export function ListItem({
  title,
  subtitle,
  value,
  status,
  icon,
  leading,
  accessory,
  color,
  onPress,
  hasChevron = Boolean(onPress) && !color && !accessory,
  ...pressableProps
}) {
  const hasValue = value !== undefined && value !== null;
  const content = (
    <>
      {leading}
      {icon && <OutlineIcon name={icon} color={color} />}
      <View className="flex-1 gap-0.5">
        <AppText variant={onPress ? 'strong' : 'body'} color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="footnote" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {(hasValue || status) && (
        <View className="max-w-[60%] items-end gap-0.5">
          {hasValue && (
            <AppText color="secondary" className="max-w-full text-right">
              {value}
            </AppText>
          )}
          {status}
        </View>
      )}
      {hasChevron && <OutlineIcon name="chevron-right" size={18} color="tertiary" />}
    </>
  );
  return (
    <View className="flex-row items-center bg-surface">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${ROW_CLASSES} active:bg-fill`}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {accessory && <View className="flex-row items-center pr-3">{accessory}</View>}
    </View>
  );
}
