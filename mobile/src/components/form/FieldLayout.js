import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui';

export function getInputClasses(error) {
  return `min-h-12 rounded-[10px] border bg-surface ${error ? 'border-danger' : 'border-outline'}`;
}

export function FieldLayout({ label, isOptional = false, hint, error, children }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <AppText variant="label" color="secondary" className="px-1">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error && (
        <AppText role="alert" variant="footnote" color="danger" className="px-1">
          {error.message}
        </AppText>
      )}
      {Boolean(hint) && (
        <AppText variant="caption" color="secondary" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
