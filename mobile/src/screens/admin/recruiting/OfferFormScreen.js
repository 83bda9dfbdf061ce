import { formatCity } from '@lingban/domain/employees/cities';
import { offerSchema } from '@lingban/domain/recruiting/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormScreen, useSchemaForm } from '../../../components/form';
import { QueryScreen } from '../../../components/QueryScreen';
import { InlineAlert } from '../../../components/ui';
import { useCandidate, useSendOffer } from '../../../services/candidates.service';
import { showSuccessToast } from '../../../utils/toast';
import { PayFields, WorkerTypeFields } from '../people/form/employeeFields';
import { AttendanceRuleField, CityField } from '../people/form/recordFields';

const NEW_OFFER = { workerType: 'fulltime', payBasis: 'monthly' };

function OfferForm({ candidate: { id: candidateId, name, offer } }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const sendOffer = useSendOffer(candidateId);
  const form = useSchemaForm(
    offerSchema,
    offer ? { ...offer, taxCity: formatCity(offer.taxCity, i18n.language) } : NEW_OFFER,
  );

  async function submitOffer(fields) {
    await sendOffer.mutateAsync(fields);
    showSuccessToast(t('recruiting.offer.sent'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('recruiting.offer.title')}
      form={form}
      submitLabel={t('recruiting.offer.send')}
      onSubmit={submitOffer}
    >
      <InlineAlert
        message={
          offer ? t('recruiting.offer.changeNotice', { name }) : t('recruiting.offer.sendNotice', { name })
        }
      />
      <WorkerTypeFields />
      <PayFields />
      <FormDateInput name="hireDate" label={t('recruiting.offer.startDate')} />
      <CityField />
      <AttendanceRuleField isOptional />
    </FormScreen>
  );
}

export function OfferFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('recruiting.offer.title')} query={useCandidate(route.params.candidateId)}>
      {candidate => <OfferForm candidate={candidate} />}
    </QueryScreen>
  );
}
