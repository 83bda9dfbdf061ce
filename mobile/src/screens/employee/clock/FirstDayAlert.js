import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useEmployee } from '../../../services/employees.service';
import { useRefetchOnFocus } from '../../../services/useRefetchOnFocus';

export function FirstDayAlert() {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const employeeQuery = useEmployee(useSession().user.employeeId);
  const hireDate = employeeQuery.data?.hireDate;
  useRefetchOnFocus(employeeQuery);
  return (
    <InlineAlert
      title={hireDate && t('attendance.clock.firstDay', { date: formatWeekdayDate(hireDate) })}
      message={t('attendance.clock.firstDayHint')}
    />
  );
}
