import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSelect } from '../../../components/form';
import { ActionButton } from '../../../components/ui';
import { ShiftTemplateSheet } from './ShiftTemplateSheet';
import { useTemplateOptions } from './useTemplateOptions';

const FIELD_NAME = 'defaultShiftTemplateId';

/** Selects the rule's default shift, or creates it in a sheet above the form. */
export function DefaultShiftField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const options = useTemplateOptions();
  const [isCreating, setCreating] = useState(false);
  return (
    <View className="gap-2">
      <FormSelect
        name={FIELD_NAME}
        label={t('scheduling.rules.defaultShift')}
        placeholder={t('scheduling.rules.rostered')}
        hint={t('scheduling.rules.defaultShiftHint')}
        emptyMessage={t('scheduling.templates.createFirst')}
        options={options}
        isOptional
      />
      <ActionButton
        label={t('scheduling.templates.add')}
        icon="plus"
        variant="secondary"
        onPress={() => setCreating(true)}
      />
      {isCreating && (
        <ShiftTemplateSheet
          onSave={template => setValue(FIELD_NAME, template.id, { shouldDirty: true })}
          onClose={() => setCreating(false)}
        />
      )}
    </View>
  );
}
