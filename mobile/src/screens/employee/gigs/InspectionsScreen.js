import { useTranslation } from 'react-i18next';
import { InspectionItem } from '../../../components/gigs';
import { EmptyPlaceholder, IconAction, PagedList, ScreenLayout } from '../../../components/ui';
import { useGigTask, useInspections } from '../../../services/gigTasks.service';

export function InspectionsScreen({ navigation, route }) {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { data: task } = useGigTask(taskId);
  const createAction = task?.status !== 'settled' && {
    label: t('gigs.inspection.create'),
    onPress: () => navigation.navigate('GigInspectionForm', { taskId }),
  };
  return (
    <ScreenLayout
      title={t('gigs.inspection.listTitle')}
      actions={createAction && <IconAction icon="plus" {...createAction} />}
      isScrollable={false}
    >
      <PagedList
        query={useInspections(taskId)}
        empty={
          <EmptyPlaceholder icon="clipboard" title={t('gigs.inspection.emptyTitle')} action={createAction} />
        }
        renderItem={inspection => (
          <InspectionItem
            inspection={inspection}
            subject={inspection.workerName ?? t('gigs.inspection.wholeSite')}
          />
        )}
      />
    </ScreenLayout>
  );
}
