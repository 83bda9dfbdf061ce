import { invitationSchema } from '@lingban/domain/accounts/schemas';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormEmployeeSelect,
  FormScreen,
  FormSelect,
  FormTextInput,
  useSchemaForm,
} from '../../../components/form';
import { useEmployee } from '../../../services/employees.service';
import { useCreateInvitation } from '../../../services/invitations.service';
import { useRoleOptions } from './useRoleOptions';

export function InvitationFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(invitationSchema, {
    employeeId: route.params?.employeeId ?? null,
    phone: route.params?.phone ?? '',
    name: '',
    role: 'employee',
  });
  const employeeId = useWatch({ control: form.control, name: 'employeeId' });
  const { data: employee } = useEmployee(employeeId);
  const employeePhone = employee?.phone;
  const roleOptions = useRoleOptions();
  const createInvitation = useCreateInvitation();

  // An employee without a phone clears the input, so that the previous selection's number is not invited.
  useEffect(() => {
    if (employeePhone !== undefined) {
      form.setValue('phone', employeePhone ?? '');
    }
  }, [employeePhone, form]);

  async function submitInvitation(values) {
    const invitation = await createInvitation.mutateAsync(values);
    navigation.replace('Invitation', { invitationId: invitation.id });
  }

  return (
    <FormScreen
      title={t('members.invitePerson')}
      form={form}
      submitLabel={t('members.sendInvitation')}
      onSubmit={submitInvitation}
    >
      <FormEmployeeSelect
        name="employeeId"
        label={t('members.employeeRecord')}
        hint={t('members.employeeRecordHint')}
        isOptional
      />
      {!employeeId && <FormTextInput name="name" label={t('members.name')} isOptional />}
      <FormTextInput
        name="phone"
        label={t('auth.phone')}
        hint={t('members.invitationPhoneHint')}
        inputMode="tel"
      />
      <FormSelect name="role" label={t('members.role')} options={roleOptions} />
    </FormScreen>
  );
}
