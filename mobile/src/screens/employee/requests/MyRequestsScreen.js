import { getYear } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder, IconAction, PagedList, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAttendanceRequests } from '../../../services/attendanceRequests.service';
import { useAnnualLeave } from '../../../services/leave.service';
import { useToday } from '../../../utils/useToday';
import { AnnualLeaveSection } from './AnnualLeaveSection';
import { NewRequestSheet } from './NewRequestSheet';
import { RequestItem } from './RequestItem';

export function MyRequestsScreen() {
  const { t } = useTranslation();
  const { employeeId } = useSession().user;
  const query = useAttendanceRequests({ employeeId });
  const year = getYear(useToday());
  const balanceQuery = useAnnualLeave(employeeId, year);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const createAction = { label: t('approvals.newRequest.title'), onPress: () => setMenuOpen(true) };
  return (
    <ScreenLayout
      title={t('menu.myRequests')}
      actions={<IconAction icon="plus" {...createAction} />}
      isScrollable={false}
    >
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), balanceQuery.refetch()]) }}
        header={<AnnualLeaveSection balance={balanceQuery.data} year={year} />}
        renderItem={request => <RequestItem request={request} />}
        empty={
          <EmptyPlaceholder
            icon="sun"
            title={t('approvals.myRequests.emptyTitle')}
            message={t('approvals.myRequests.emptyMessage')}
            action={createAction}
          />
        }
      />
      {isMenuOpen && (
        <NewRequestSheet
          title={createAction.label}
          employeeId={employeeId}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
