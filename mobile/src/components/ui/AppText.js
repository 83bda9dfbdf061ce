import { Text } from 'react-native';
import { colors } from '../../theme/colors';

const VARIANT_CLASSES = {
  display: 'text-display font-bold',
  title: 'text-title font-semibold',
  strong: 'text-body font-medium',
  body: 'text-body',
  label: 'text-footnote font-semibold',
  footnote: 'text-footnote',
  caption: 'text-caption',
};

/** `color` is a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'primary', className = '', style, ...textProps }) {
  const baseStyle = { color: colors[color], fontVariant: ['tabular-nums'] };
  return (
    <Text className={`${VARIANT_CLASSES[variant]} ${className}`} style={[baseStyle, style]} {...textProps} />
  );
}
