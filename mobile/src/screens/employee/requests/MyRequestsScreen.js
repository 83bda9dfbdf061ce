import { getYear } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  IconAction,
  ListSection,
  MetricPanel,
  PagedList,
  ScreenLayout,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAttendanceRequests } from '../../../services/attendanceRequests.service';
import { useAnnualLeave } from '../../../services/leave.service';
import { useToday } from '../../../utils/useToday';
import { NewRequestSheet } from './NewRequestSheet';
import { RequestItem } from './RequestItem';

function AnnualLeaveSection({ balance }) {
  const { t } = useTranslation();
  const fields = ['entitlementDays', 'takenDays', 'pendingDays', 'remainingDays'];
  return (
    <ListSection title={t('approvals.annualLeave.title', balance)}>
      <MetricPanel
        metrics={fields.map(field => ({ label: t(`approvals.annualLeave.${field}`), value: balance[field] }))}
      />
    </ListSection>
  );
}

export function MyRequestsScreen() {
  const { t } = useTranslation();
  const { employeeId } = useSession().user;
  const query = useAttendanceRequests({ employeeId });
  const { data: balance } = useAnnualLeave(employeeId, getYear(useToday()));
  const [isMenuOpen, setMenuOpen] = useState(false);
  const createAction = { label: t('approvals.newRequest.title'), onPress: () => setMenuOpen(true) };
  return (
    <ScreenLayout
      title={t('menu.myRequests')}
      actions={<IconAction icon="plus" {...createAction} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={balance && <AnnualLeaveSection balance={balance} />}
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
