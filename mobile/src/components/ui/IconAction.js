import { Pressable } from 'react-native';
import { OutlineIcon } from './OutlineIcon';

export function IconAction({ icon, label, onPress, color = 'primary', isDisabled = false }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-fill"
    >
      <OutlineIcon name={icon} size={22} color={isDisabled ? 'outline' : color} />
    </Pressable>
  );
}
