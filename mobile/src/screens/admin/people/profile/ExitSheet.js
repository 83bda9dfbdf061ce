import { EXIT_REASONS } from '@lingban/domain/employees/exitReasons';
import { exitSchema } from '@lingban/domain/employees/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSelect, FormSheet, useSchemaForm } from '../../../../components/form';
import { BottomSheet, InlineAlert } from '../../../../components/ui';
import { useStartExit } from '../../../../services/employment.service';
import { buildTranslatedOptions } from '../../../../utils/translatedOptions';
import { useCanChangeEmployment, useSoleAdmin } from '../../members/managerPermissions';

export function ExitSheet({ employee: { id, name, exitDate, exitReason }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(exitSchema, { exitDate, exitReason });
  const startExit = useStartExit(id);
  const navigation = useNavigation();
  const canChangeEmployment = useCanChangeEmployment(id);
  const isSoleAdmin = useSoleAdmin()?.employeeId === id;
  const title = t('people.exit.title', { name });

  async function submitExit(exit) {
    await startExit.mutateAsync(exit);
    navigation.navigate('Exit', { employeeId: id }, { pop: true });
  }

  if (!canChangeEmployment || isSoleAdmin) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <InlineAlert
          message={canChangeEmployment ? t('people.exit.soleAdmin') : t('people.exit.adminOnly')}
        />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('people.exit.confirm')}
      isDestructive
      onSubmit={submitExit}
      onClose={onClose}
    >
      <FormDateInput name="exitDate" label={t('people.fields.exitDate')} />
      <FormSelect
        name="exitReason"
        label={t('people.fields.exitReason')}
        options={buildTranslatedOptions(t, 'people.exitReasons', EXIT_REASONS)}
      />
      <InlineAlert color="warning" message={t('people.exit.effect')} />
    </FormSheet>
  );
}
