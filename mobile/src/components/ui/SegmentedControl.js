import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

/** Each option is `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" className="flex-row rounded-[10px] bg-fill">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 flex-auto items-center justify-center rounded-[10px] border-2 border-fill active:opacity-70 ${isSelected ? 'bg-surface' : ''}`}
          >
            <AppText
              variant={isSelected ? 'label' : 'footnote'}
              color={isSelected ? 'primary' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
