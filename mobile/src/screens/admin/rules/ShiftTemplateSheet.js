import { shiftTemplateSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { getWorkMin } from '@lingban/domain/scheduling/shifts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FormNumberInput,
  FormSheet,
  FormTextInput,
  FormTimeInput,
  useSchemaForm,
} from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSaveShiftTemplate } from '../../../services/shiftTemplates.service';

const NEW_TEMPLATE = { name: '', start: '09:00', end: '18:00', breakMin: 60 };

/** Edits `template`, or creates one. */
export function ShiftTemplateSheet({ template, onSave, onClose }) {
  const { t } = useTranslation();
  const { formatDuration, formatShiftHours } = useFormatters();
  const form = useSchemaForm(shiftTemplateSchema, template ?? NEW_TEMPLATE);
  const enteredTemplate = useWatch({ control: form.control });
  const saveTemplate = useSaveShiftTemplate(template?.id);
  const workMin = getWorkMin(enteredTemplate);

  async function submitTemplate(values) {
    const savedTemplate = await saveTemplate.mutateAsync(values);
    onSave?.(savedTemplate);
  }

  return (
    <FormSheet
      title={template ? t('scheduling.templates.edit') : t('scheduling.templates.add')}
      form={form}
      onSubmit={submitTemplate}
      onClose={onClose}
    >
      <FormTextInput
        name="name"
        label={t('scheduling.templates.name')}
        placeholder={t('scheduling.templates.namePlaceholder')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTimeInput name="start" label={t('scheduling.templates.start')} />
        </View>
        <View className="flex-1">
          <FormTimeInput name="end" label={t('scheduling.templates.end')} />
        </View>
      </View>
      <FormNumberInput
        name="breakMin"
        label={t('scheduling.templates.break')}
        hint={
          workMin > 0 &&
          t('scheduling.templates.summary', {
            hours: formatShiftHours(enteredTemplate),
            duration: formatDuration(workMin),
          })
        }
      />
      {template && <InlineAlert message={t('scheduling.templates.editHint')} />}
    </FormSheet>
  );
}
