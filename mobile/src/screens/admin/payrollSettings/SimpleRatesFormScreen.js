import { simpleRatesFormSchema } from '@lingban/domain/contributions/schemas';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useSaveContributionRates } from '../../../services/contributionRates.service';
import { CityFields, DecimalFieldPair, MinimumWageFields, useCityDefaults } from './rateFields';
import { useSaveAndClose } from './useSaveAndClose';

export function SimpleRatesFormScreen({ route }) {
  const { t } = useTranslation();
  const cityDefaults = useCityDefaults({ city: route.params?.city });
  const form = useSchemaForm(simpleRatesFormSchema, {
    ...cityDefaults,
    siRate: '',
    hfRate: '',
    baseMin: '',
    baseMax: '',
  });
  const saveRates = useSaveAndClose(useSaveContributionRates());
  return (
    <FormScreen title={t('payrollSettings.rates.add')} form={form} onSubmit={saveRates}>
      <InlineAlert message={t('payrollSettings.rates.totalsNote')} />
      <CityFields />
      <DecimalFieldPair fields={['siRate', 'hfRate']} />
      <DecimalFieldPair fields={['baseMin', 'baseMax']} />
      <MinimumWageFields />
    </FormScreen>
  );
}
