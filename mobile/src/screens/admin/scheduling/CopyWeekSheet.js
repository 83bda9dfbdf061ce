import { addDays, getWeekStart, listDates } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, InlineAlert, ListItem, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCopyPreviousWeek } from '../../../services/schedule.service';

function CopyResult({ dayCount, skipped }) {
  const { t } = useTranslation();
  return (
    <>
      {dayCount > 0 && (
        <InlineAlert color="success" message={t('scheduling.copy.copied', { count: dayCount })} />
      )}
      {dayCount === 0 && skipped.length === 0 && <InlineAlert message={t('scheduling.copy.nothing')} />}
      {skipped.length > 0 && (
        <ListSection title={t('scheduling.copy.skipped')}>
          {skipped.map(({ employeeId, message }) => (
            <ListItem key={employeeId} title={message} />
          ))}
        </ListSection>
      )}
    </>
  );
}

/** Offers each week of `scope`, then shows what was copied into it. */
export function CopyWeekSheet({ scope, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const copyWeek = useCopyPreviousWeek();
  const weekStarts = [...new Set(listDates(scope.from, scope.to).map(getWeekStart))];
  const formatWeek = weekStart => formatDateRange(weekStart, addDays(weekStart, 6));
  const footer = (copyWeek.isPending || copyWeek.isSuccess) && (
    <ActionButton label={t('common.done')} isLoading={copyWeek.isPending} onPress={onClose} />
  );
  return (
    <BottomSheet title={t('scheduling.copy.title')} footer={footer} onClose={onClose}>
      {copyWeek.isSuccess ? (
        <CopyResult {...copyWeek.data} />
      ) : (
        <ListSection note={t('scheduling.copy.hint')}>
          {weekStarts.map(date => (
            <ListItem
              key={date}
              title={t('scheduling.copy.target', { week: formatWeek(date) })}
              subtitle={t('scheduling.copy.source', { week: formatWeek(addDays(date, -7)) })}
              disabled={copyWeek.isPending}
              onPress={() => copyWeek.mutate({ date, departmentId: scope.departmentId })}
            />
          ))}
        </ListSection>
      )}
    </BottomSheet>
  );
}
