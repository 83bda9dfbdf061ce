import { EXIT_REASONS } from '@lingban/domain/employees/exitReasons';
import { exitSchema } from '@lingban/domain/employees/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSelect, FormSheet, useSchemaForm } from '../../../../components/form';
import { InlineAlert } from '../../../../components/ui';
import { useStartExit } from '../../../../services/employment.service';
import { buildTranslatedOptions } from '../../../../utils/translatedOptions';

export function ExitSheet({ employee: { id, name, exitDate, exitReason }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(exitSchema, { exitDate, exitReason });
  const startExit = useStartExit(id);
  const navigation = useNavigation();

  async function submitExit(exit) {
    await startExit.mutateAsync(exit);
    navigation.navigate('Exit', { employeeId: id }, { pop: true });
  }

  return (
    <FormSheet
      title={t('people.exit.title', { name })}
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
