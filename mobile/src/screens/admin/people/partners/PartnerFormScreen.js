import { partnerSchema } from '@lingban/domain/employees/schemas';
import { PARTNER_KINDS } from '@lingban/domain/employees/workerTypes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormSegmentedControl, FormTextInput, useSchemaForm } from '../../../../components/form';
import { QueryScreen } from '../../../../components/QueryScreen';
import { ListItem, ListSection, useConfirmation } from '../../../../components/ui';
import { useDeletePartner, usePartner, useSavePartner } from '../../../../services/partners.service';
import { buildTranslatedOptions } from '../../../../utils/translatedOptions';
import { PayoutFields } from '../form/employeeFields';

function PartnerForm({ title, partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const form = useSchemaForm(partnerSchema, { ...partner, bankAccount: '', alipayAccount: '' });
  const savePartner = useSavePartner(partner.id);
  const deletePartner = useDeletePartner();

  async function submitPartner({ bankAccount, alipayAccount, ...fields }) {
    await savePartner.mutateAsync({
      ...fields,
      bankAccount: bankAccount ?? undefined,
      alipayAccount: alipayAccount ?? undefined,
    });
    navigation.goBack();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('people.deleteTitle', { name: partner.name }),
      message: t('people.partners.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.reset();
      deletePartner.mutate(partner.id, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <FormScreen title={title} form={form} onSubmit={submitPartner}>
      <FormTextInput name="name" label={t('auth.companyName')} />
      <FormSegmentedControl
        name="kind"
        label={t('people.partners.kind')}
        options={buildTranslatedOptions(t, 'people.partners.kinds', PARTNER_KINDS)}
      />
      <FormTextInput
        name="taxId"
        label={t('auth.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <FormTextInput name="contactName" label={t('people.partners.contactName')} isOptional />
      <FormTextInput
        name="contactPhone"
        label={t('people.partners.contactPhone')}
        inputMode="tel"
        isOptional
      />
      <PayoutFields maskedAccounts={partner} />
      {partner.id && (
        <ListSection>
          <ListItem
            icon="trash-2"
            color="danger"
            title={t('people.partners.delete')}
            onPress={confirmDeletion}
          />
        </ListSection>
      )}
    </FormScreen>
  );
}

export function PartnerFormScreen({ route }) {
  const { t } = useTranslation();
  const partnerId = route.params?.partnerId;
  const partnerQuery = usePartner(partnerId);
  if (!partnerId) {
    return <PartnerForm title={t('people.partners.add')} partner={{ name: '', kind: 'agency' }} />;
  }
  const title = t('people.fields.partner');
  return (
    <QueryScreen title={title} query={partnerQuery}>
      {partner => <PartnerForm title={title} partner={partner} />}
    </QueryScreen>
  );
}
