import { LEAVE_CATEGORIES, leaveTypeSchema } from '@lingban/domain/leave/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormNumberInput,
  FormScreen,
  FormSegmentedControl,
  FormSwitch,
  FormTextInput,
  useSchemaForm,
} from '../../../components/form';
import { useSaveLeaveType } from '../../../services/leave.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

const NEW_LEAVE_TYPE = { name: '', category: 'other', payPercent: 100, isEnabled: true };

export function LeaveTypeFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const leaveType = route.params?.leaveType;
  const form = useSchemaForm(leaveTypeSchema, leaveType ?? NEW_LEAVE_TYPE);
  const category = useWatch({ control: form.control, name: 'category' });
  const saveLeaveType = useSaveLeaveType(leaveType?.id);

  async function submitLeaveType(values) {
    await saveLeaveType.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={leaveType ? t('attendance.leaveTypes.edit') : t('attendance.leaveTypes.add')}
      form={form}
      onSubmit={submitLeaveType}
    >
      <FormTextInput name="name" label={t('attendance.leaveTypes.name')} maxLength={50} />
      <FormSegmentedControl
        name="category"
        label={t('attendance.leaveTypes.category')}
        hint={t(`attendance.leaveTypes.categoryHints.${category}`)}
        options={buildTranslatedOptions(t, 'attendance.leaveTypes.categories', LEAVE_CATEGORIES)}
      />
      <FormNumberInput
        name="payPercent"
        label={t('attendance.leaveTypes.payPercent')}
        hint={t('attendance.leaveTypes.payPercentHint')}
      />
      <FormSwitch name="isEnabled" label={t('attendance.leaveTypes.isEnabled')} />
    </FormScreen>
  );
}
