import { positionSchema } from '@lingban/domain/recruiting/schemas';
import { useTranslation } from 'react-i18next';
import { FormNumberInput, FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { useSavePosition } from '../../../services/positions.service';
import { DepartmentField } from '../people/form/recordFields';

export function PositionFormScreen({ navigation, route }) {
  const { position } = route.params ?? {};
  const { t } = useTranslation();
  const savePosition = useSavePosition(position?.id);
  const form = useSchemaForm(positionSchema, position ?? { openings: 1 });

  async function submitPosition(fields) {
    const { id: positionId } = await savePosition.mutateAsync(fields);
    if (position) {
      navigation.goBack();
    } else {
      navigation.replace('Position', { positionId });
    }
  }

  return (
    <FormScreen
      title={position ? t('recruiting.position.edit') : t('recruiting.position.add')}
      form={form}
      onSubmit={submitPosition}
    >
      <FormTextInput name="title" label={t('recruiting.position.title')} />
      <DepartmentField />
      <FormNumberInput name="openings" label={t('recruiting.position.openings')} />
      <FormTextInput
        name="description"
        label={t('recruiting.position.description')}
        hint={t('recruiting.position.descriptionHint')}
        multiline
        isOptional
      />
      <FormTextInput
        name="referralReward"
        label={t('recruiting.position.referralReward')}
        hint={t('recruiting.position.referralRewardHint')}
        inputMode="decimal"
        isOptional
      />
    </FormScreen>
  );
}
