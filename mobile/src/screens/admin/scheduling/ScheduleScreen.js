import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyPlaceholder, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useSchedule, useScheduleSummary } from '../../../services/schedule.service';
import { useToday } from '../../../utils/useToday';
import { PublishSheet } from './PublishSheet';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleEditor } from './ScheduleEditor';
import { getScheduleScope, ScheduleToolbar } from './ScheduleToolbar';

function EmptySchedule({ isFiltered, onAddEmployee }) {
  const { t } = useTranslation();
  if (isFiltered) {
    return <EmptyPlaceholder icon="search" title={t('common.noResults')} />;
  }
  return (
    <EmptyPlaceholder
      icon="calendar"
      title={t('scheduling.grid.emptyTitle')}
      message={t('scheduling.grid.emptyMessage')}
      action={{ label: t('scheduling.grid.addEmployee'), onPress: onAddEmployee }}
    />
  );
}

/** `route.params` may give the initial `view` and `date`. */
export function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ view: 'month', date: useToday(), search: '', ...route.params });
  const [isPublishing, setPublishing] = useState(false);
  const scope = getScheduleScope(filters);
  const scheduleQuery = useSchedule(scope, filters.search);
  const summaryQuery = useScheduleSummary(scope, scheduleQuery.data?.days);
  const draftDayCount = summaryQuery.data?.draftDayCount ?? 0;

  function loadNextPage() {
    if (scheduleQuery.hasNextPage && !scheduleQuery.isFetchingNextPage) {
      scheduleQuery.fetchNextPage();
    }
  }

  function renderSchedule(schedule) {
    if (schedule.rows.length === 0) {
      return (
        <EmptySchedule
          isFiltered={Boolean(filters.search || filters.departmentId)}
          onAddEmployee={() => navigation.navigate('EmployeeForm')}
        />
      );
    }
    return (
      <QueryBoundary query={summaryQuery}>
        {({ days }) => (
          <ScheduleEditor
            key={`${scope.from}/${scope.to}`}
            schedule={schedule}
            days={days}
            onEndReached={loadNextPage}
            onRefresh={() => Promise.all([scheduleQuery.refetch(), summaryQuery.refetch()])}
          />
        )}
      </QueryBoundary>
    );
  }

  return (
    <ScreenLayout
      title={t('menu.schedule')}
      actions={
        <ScheduleActions
          scope={scope}
          scheduleRule={scheduleQuery.data?.scheduleRule}
          draftDayCount={draftDayCount}
        />
      }
      toolbar={
        <ScheduleToolbar
          filters={filters}
          onChange={changes => setFilters(current => ({ ...current, ...changes }))}
        />
      }
      footer={
        draftDayCount > 0 && (
          <ActionButton
            label={t('scheduling.publish.action', { count: draftDayCount })}
            onPress={() => setPublishing(true)}
          />
        )
      }
      isScrollable={false}
    >
      <QueryBoundary query={scheduleQuery}>{renderSchedule}</QueryBoundary>
      {isPublishing && <PublishSheet scope={scope} onClose={() => setPublishing(false)} />}
    </ScreenLayout>
  );
}
