import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../NavigationItem';

export function InspectionsItem({ task }) {
  const { t } = useTranslation();
  const { pass, fail } = task.inspectionCounts;
  return (
    <NavigationItem
      icon="clipboard"
      title={t('gigs.inspection.listTitle')}
      subtitle={
        pass + fail === 0 ? t('gigs.inspection.emptyTitle') : t('gigs.inspection.counts', { pass, fail })
      }
      screen="GigInspections"
      params={{ taskId: task.id }}
    />
  );
}
