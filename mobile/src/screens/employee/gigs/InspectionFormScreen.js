import { inspectionSchema, MAX_PHOTO_COUNT } from '@lingban/domain/gigs/schemas';
import { INSPECTION_RESULTS } from '@lingban/domain/gigs/statuses';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormPhotoInput,
  FormScreen,
  FormSegmentedControl,
  FormTextInput,
  PickerField,
  useSchemaForm,
} from '../../../components/form';
import { RecordPickerSheet } from '../../../components/RecordPickerSheet';
import { InlineAlert } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useTaskAssignments } from '../../../services/gigAssignments.service';
import { useCreateInspection } from '../../../services/gigTasks.service';
import { showSuccessToast } from '../../../utils/toast';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useLivePosition } from '../clock/useLivePosition';

function WorkerPickerSheet({ taskId, ...sheetProps }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <RecordPickerSheet
      query={useTaskAssignments(taskId, search)}
      describeRecord={({ workerName, status }) => ({
        title: workerName,
        subtitle: t(`gigs.statuses.assignment.${status}`),
      })}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}

function WorkerField({ taskId, initialName }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'workerId' });
  const [name, setName] = useState(initialName);
  const label = t('gigs.inspection.worker');

  function selectWorker({ workerId, workerName }) {
    setName(workerName);
    field.onChange(workerId);
  }

  return (
    <PickerField
      label={label}
      valueText={field.value && name}
      placeholder={t('gigs.inspection.wholeSite')}
      isOptional
      onClear={() => field.onChange(null)}
      renderPicker={closePicker => (
        <WorkerPickerSheet taskId={taskId} title={label} onSelect={selectWorker} onClose={closePicker} />
      )}
    />
  );
}

export function InspectionFormScreen({ navigation, route }) {
  const { taskId, workerId, workerName } = route.params;
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const form = useSchemaForm(inspectionSchema, { workerId, result: 'pass', notes: '', photoUrls: [] });
  const createInspection = useCreateInspection(taskId);
  const { access, requestAccess, readPosition } = useLivePosition();

  async function saveInspection(values) {
    const position = (await requestAccess()) ? await readPosition() : null;
    await createInspection.mutateAsync({ ...values, ...position });
    showSuccessToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('gigs.inspection.create')} form={form} onSubmit={saveInspection}>
      <WorkerField taskId={taskId} initialName={workerName} />
      <FormSegmentedControl
        name="result"
        label={t('gigs.inspection.result')}
        options={buildTranslatedOptions(t, 'gigs.statuses.inspection', INSPECTION_RESULTS)}
      />
      <FormTextInput
        name="notes"
        label={t('gigs.inspection.notes')}
        hint={t('gigs.inspection.notesHint')}
        multiline
      />
      <FormPhotoInput
        name="photoUrls"
        label={t('gigs.evidence.photos')}
        maxCount={MAX_PHOTO_COUNT}
        isOptional
      />
      {access === 'denied' ? (
        <InlineAlert
          color="warning"
          message={t('gigs.inspection.positionDenied')}
          action={{ label: t('common.openSettings'), onPress: permissions.openSettings }}
        />
      ) : (
        <InlineAlert message={t('gigs.inspection.positionNote')} />
      )}
    </FormScreen>
  );
}
