import { View } from 'react-native';
import { AppText } from './AppText';

export function NameBadge({ name }) {
  const [initial = ''] = name;
  return (
    <View aria-hidden className="h-9 w-9 items-center justify-center rounded-full bg-accent-soft">
      <AppText variant="strong" color="accent" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
