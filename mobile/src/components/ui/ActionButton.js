import { ActivityIndicator, Pressable } from 'react-native';
import { colors } from '../../theme/colors';
import { AppText } from './AppText';
import { OutlineIcon } from './OutlineIcon';

const VARIANTS = {
  primary: { containerClass: 'border-accent bg-accent', color: 'surface' },
  secondary: { containerClass: 'border-outline bg-surface', color: 'primary' },
  danger: { containerClass: 'border-danger bg-danger', color: 'surface' },
  text: { containerClass: 'border-transparent', color: 'accent' },
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}) {
  const { containerClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-[10px] border px-4 py-2 active:opacity-70 ${containerClass} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isLoading && <OutlineIcon name={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
