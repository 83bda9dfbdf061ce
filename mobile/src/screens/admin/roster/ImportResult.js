import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ActionButton, InlineAlert, ListSection, ScreenLayout } from '../../../components/ui';
import { SheetSelector } from './SheetSelector';

export function ImportResult({ report, onSelectSheet, onDone }) {
  const { t } = useTranslation();
  const { createdCount, updatedCount } = report;
  // A retry finds nothing to write if the request that timed out was completed.
  const isAlreadyImported = createdCount + updatedCount === 0;
  return (
    <ScreenLayout
      title={t('roster.title')}
      footer={<ActionButton label={t('common.done')} onPress={onDone} />}
    >
      <InlineAlert
        color="success"
        title={t('roster.doneTitle')}
        message={
          isAlreadyImported
            ? t('roster.alreadyImported')
            : t('roster.doneMessage', { createdCount, updatedCount })
        }
      />
      <SheetSelector report={report} onSelect={onSelectSheet} />
      <ListSection title={t('roster.nextSteps')}>
        <NavigationItem
          icon="map-pin"
          title={t('people.assignRule.title')}
          screen="AttendanceRuleAssignment"
        />
        <NavigationItem icon="send" title={t('people.inviteDepartment')} screen="DepartmentInvitation" />
      </ListSection>
    </ScreenLayout>
  );
}
