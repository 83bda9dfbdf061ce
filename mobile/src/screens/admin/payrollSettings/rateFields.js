import { getMonth, getMonthStart } from '@lingban/domain/dates';
import { formatCity } from '@lingban/domain/employees/cities';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormDateInput, FormTextInput } from '../../../components/form';
import { useToday } from '../../../utils/useToday';

/** The default values of CityFields and MinimumWageFields. */
export function useCityDefaults({
  city,
  effectiveFrom,
  monthlyMinimumWage = null,
  hourlyMinimumWage = null,
}) {
  const { language } = useTranslation().i18n;
  const today = useToday();
  return {
    city: city ? formatCity(city, language) : '',
    effectiveFrom: effectiveFrom ?? getMonthStart(getMonth(today)),
    monthlyMinimumWage,
    hourlyMinimumWage,
  };
}

/** Two decimal inputs side by side. `prefix` is the path of their object in the form. */
export function DecimalFieldPair({ prefix = '', fields }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {fields.map(field => (
        <View key={field} className="flex-1">
          <FormTextInput
            name={prefix + field}
            label={t(`payrollSettings.rates.${field}`)}
            inputMode="decimal"
          />
        </View>
      ))}
    </View>
  );
}

export function CityFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextInput name="city" label={t('payrollSettings.rates.city')} />
      <FormDateInput
        name="effectiveFrom"
        label={t('payrollSettings.rates.effectiveFrom')}
        hint={t('payrollSettings.rates.effectiveFromHint')}
      />
    </>
  );
}

export function MinimumWageFields() {
  const { t } = useTranslation();
  return ['monthlyMinimumWage', 'hourlyMinimumWage'].map(field => (
    <FormTextInput
      key={field}
      name={field}
      label={t(`payrollSettings.rates.${field}`)}
      inputMode="decimal"
      isOptional
    />
  ));
}
