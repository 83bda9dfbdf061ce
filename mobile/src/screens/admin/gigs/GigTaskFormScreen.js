import { gigTaskFormSchema } from '@lingban/domain/gigs/schemas';
import { GIG_MODES } from '@lingban/domain/gigs/statuses';
import { DEFAULT_RADIUS_M } from '@lingban/domain/sites/schemas';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormDateInput,
  FormNumberInput,
  FormScreen,
  FormSegmentedControl,
  FormSiteInput,
  FormTextInput,
  useSchemaForm,
} from '../../../components/form';
import { QueryScreen } from '../../../components/QueryScreen';
import { ActionButton } from '../../../components/ui';
import { useGigTask, useSaveGigTask } from '../../../services/gigTasks.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';
import { PartnerSelect } from './PartnerSelect';
import { SupervisorsField } from './SupervisorsField';

function GigTaskForm({ title, task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(gigTaskFormSchema, {
    ...task,
    supervisorIds: task.supervisors.map(({ id }) => id),
  });
  const { control, getValues, setValue } = form;
  const [mode, start] = useWatch({ control, name: ['mode', 'start'] });
  const saveTask = useSaveGigTask(task.id);

  useEffect(() => {
    if (getValues('end') < start) {
      setValue('end', start, { shouldValidate: true });
    }
  }, [getValues, setValue, start]);

  async function submitTask(values) {
    const { id: taskId } = await saveTask.mutateAsync(values);
    navigation.popTo('GigTask', { taskId });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={task.id ? t('common.save') : t('gigs.form.post')}
      onSubmit={submitTask}
    >
      <FormTextInput name="title" label={t('gigs.form.title')} />
      <FormSegmentedControl
        name="mode"
        label={t('gigs.form.mode')}
        hint={t(`gigs.form.modeHints.${mode}`)}
        options={buildTranslatedOptions(t, 'gigs.modes', GIG_MODES)}
      />
      {mode === 'subcontract' && (
        <>
          <PartnerSelect hint={t('gigs.form.partnerHint')} />
          <ActionButton
            icon="plus"
            variant="secondary"
            label={t('gigs.form.addPartner')}
            onPress={() => navigation.navigate('PartnerForm')}
          />
        </>
      )}
      <FormTextInput name="fee" label={t(`gigs.form.fees.${mode}`)} inputMode="decimal" />
      <FormNumberInput name="headcount" label={t('gigs.form.headcount')} />
      <FormDateInput name="start" label={t('gigs.form.start')} />
      <FormDateInput name="end" label={t('gigs.form.end')} />
      <FormTextInput name="siteName" label={t('gigs.form.siteName')} isOptional />
      <FormSiteInput latName="siteLat" lngName="siteLng" label={t('gigs.form.position')} />
      <FormNumberInput name="radiusM" label={t('gigs.form.radius')} />
      <SupervisorsField supervisors={task.supervisors} />
      <FormTextInput name="description" label={t('gigs.form.description')} multiline isOptional />
    </FormScreen>
  );
}

export function GigTaskFormScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const taskId = route.params?.taskId;
  const taskQuery = useGigTask(taskId);
  if (!taskId) {
    const newTask = {
      title: '',
      mode: 'crowdsource',
      fee: '',
      start: today,
      end: today,
      radiusM: DEFAULT_RADIUS_M,
      supervisors: [],
    };
    return <GigTaskForm title={t('gigs.form.create')} task={newTask} />;
  }
  return (
    <QueryScreen title={t('gigs.form.edit')} query={taskQuery}>
      {task => <GigTaskForm title={t('gigs.form.edit')} task={task} />}
    </QueryScreen>
  );
}
