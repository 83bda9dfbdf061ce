import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors } from '../../theme/colors';
import { IconAction } from './IconAction';
import { OutlineIcon } from './OutlineIcon';

const DEBOUNCE_MS = 250;

/** Calls `onSearch(text)` once the user pauses typing. */
export function SearchInput({ placeholder, onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timeout = setTimeout(() => emitSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return (
    <View className="flex-row items-center gap-2 rounded-[10px] bg-fill pl-3">
      <OutlineIcon name="search" size={16} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 text-[15px] text-primary"
      />
      {text !== '' && (
        <IconAction icon="x" label={t('common.clear')} color="secondary" onPress={() => setText('')} />
      )}
    </View>
  );
}
