import { idSchema } from '@lingban/domain/validation/fields';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormEmployeeSelect, FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useCreateRequest } from '../../../services/attendanceRequests.service';
import { showSuccessToast } from '../../../utils/toast';

/** A worker's request, or HR's entry for another employee. The route's parameters override `defaultValues`. */
export function RequestForm({ kind, schema, defaultValues, isReasonRequired = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { user } = useSession();
  const createRequest = useCreateRequest(kind);
  const form = useSchemaForm(schema.safeExtend({ employeeId: idSchema }), {
    reason: '',
    ...defaultValues,
    ...params,
  });
  const isOwnRequest = params?.employeeId === user.employeeId;

  async function submitRequest(values) {
    const { status } = await createRequest.mutateAsync(values);
    showSuccessToast(status === 'pending' ? t('approvals.form.submitted') : t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(`approvals.kinds.${kind}`)}
      form={form}
      onSubmit={submitRequest}
      submitLabel={isOwnRequest ? t('approvals.form.submit') : t('common.save')}
    >
      {!isOwnRequest && <InlineAlert message={t('approvals.form.entryHint')} />}
      {!isOwnRequest && <FormEmployeeSelect name="employeeId" label={t('approvals.detail.employee')} />}
      {children}
      <FormTextInput
        name="reason"
        label={t('approvals.detail.reason')}
        isOptional={!isReasonRequired}
        maxLength={500}
        multiline
      />
    </FormScreen>
  );
}
