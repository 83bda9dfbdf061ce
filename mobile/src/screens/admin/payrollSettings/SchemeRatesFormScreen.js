import { ROUNDING_UNITS } from '@lingban/domain/contributions/contributions';
import { applyCompanyRates } from '@lingban/domain/contributions/presets';
import { schemeRatesFormSchema, SEPARATE_SCHEMES, toPercent } from '@lingban/domain/contributions/schemas';
import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreen, FormSegmentedControl, FormTextInput, useSchemaForm } from '../../../components/form';
import { AppText, InlineAlert } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useDeleteContributionRates,
  useSaveContributionRates,
} from '../../../services/contributionRates.service';
import { DeleteRecordAction } from './DeleteRecordAction';
import { CityFields, DecimalFieldPair, MinimumWageFields, useCityDefaults } from './rateFields';
import { useSaveAndClose } from './useSaveAndClose';

const ROUNDING_OPTIONS = ROUNDING_UNITS.map(value => ({ value, label: formatYuan(value) }));

function buildSchemeValues({
  scheme,
  employeeRate,
  employerRate,
  baseMin = '',
  baseMax = '',
  fixedAmount = null,
  roundingUnit,
}) {
  return {
    scheme,
    employeeRate: employeeRate ? toPercent(employeeRate) : '',
    employerRate: employerRate ? toPercent(employerRate) : '',
    baseMin,
    baseMax,
    fixedAmount,
    roundingUnit: roundingUnit ?? '0.01',
  };
}

function SchemeFields({ scheme, index }) {
  const { t } = useTranslation();
  const prefix = `schemes.${index}.`;
  const schemeName = t(`payrollSettings.rates.schemes.${scheme}`);
  return (
    <View role="group" aria-label={schemeName} className="gap-3 rounded-xl bg-surface p-3">
      <AppText role="heading" variant="strong" className="px-1">
        {schemeName}
      </AppText>
      <DecimalFieldPair prefix={prefix} fields={['employeeRate', 'employerRate']} />
      <DecimalFieldPair prefix={prefix} fields={['baseMin', 'baseMax']} />
      {scheme === 'medical' && (
        <FormTextInput
          name={`${prefix}fixedAmount`}
          label={t('payrollSettings.rates.fixedAmount')}
          inputMode="decimal"
          isOptional
        />
      )}
      {scheme === 'housing_fund' && (
        <FormSegmentedControl
          name={`${prefix}roundingUnit`}
          label={t('payrollSettings.rates.roundingUnit')}
          options={ROUNDING_OPTIONS}
        />
      )}
    </View>
  );
}

function openNextPreset(navigation, savedRates, [preset, ...laterPresets]) {
  if (preset) {
    const rates = applyCompanyRates(preset, savedRates);
    navigation.replace('SchemeRatesForm', { rates, laterPresets, isLaterPreset: true });
  } else {
    navigation.goBack();
  }
}

/** `rates` is a stored rate set, a preset, or only a `city`. Each of `laterPresets` opens after it is saved. */
export function SchemeRatesFormScreen({ route }) {
  const { rates, laterPresets = [], isLaterPreset } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const schemes = rates.schemes ?? SEPARATE_SCHEMES.map(scheme => ({ scheme }));
  const cityDefaults = useCityDefaults(rates);
  const form = useSchemaForm(schemeRatesFormSchema, {
    ...cityDefaults,
    schemes: schemes.map(buildSchemeValues),
  });
  const saveRates = useSaveAndClose(useSaveContributionRates(), (navigation, savedRates) =>
    openNextPreset(navigation, savedRates, laterPresets),
  );
  const deleteRates = useDeleteContributionRates(rates.id);

  const deleteAction = rates.id && (
    <DeleteRecordAction
      form={form}
      mutation={deleteRates}
      title={cityDefaults.city}
      message={t('payrollSettings.rates.deleteMessage')}
    />
  );
  return (
    <FormScreen title={t('menu.contributionRates')} actions={deleteAction} form={form} onSubmit={saveRates}>
      {rates.schemes && !rates.id && (
        <InlineAlert
          color="warning"
          title={
            isLaterPreset && t('payrollSettings.rates.laterPreset', { date: formatDate(rates.effectiveFrom) })
          }
          message={t('payrollSettings.rates.presetNote')}
        />
      )}
      <CityFields />
      {schemes.map(({ scheme }, index) => (
        <SchemeFields key={scheme} scheme={scheme} index={index} />
      ))}
      <MinimumWageFields />
    </FormScreen>
  );
}
