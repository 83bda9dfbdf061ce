import { EXIT_REASONS } from '@lingban/domain/employees/exitReasons';
import { exitSchema } from '@lingban/domain/employees/schemas';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSelect, FormSheet, useSchemaForm } from '../../../../components/form';
import { InlineAlert } from '../../../../components/ui';
import { useStartExit } from '../../../../services/employment.service';
import { buildTranslatedOptions } from '../../../../utils/translatedOptions';

export function ExitSheet({ employee: { id, name, exitDate, exitReason }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(exitSchema, { exitDate, exitReason });
  const startExit = useStartExit(id);
  return (
    <FormSheet
      title={t('people.exit.title', { name })}
      form={form}
      submitLabel={t('people.exit.confirm')}
      isDestructive
      onSubmit={startExit.mutateAsync}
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
