import { formatCity } from '@lingban/domain/employees/cities';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ListItem, ListSection } from '../ui';
import { EmployeeStatus } from './EmployeeItem';
import { formatPayRate } from './formatPayRate';

export function JobSection({ employee }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListSection title={t('people.sections.job')}>
      <ListItem title={t('people.fields.department')} value={employee.departmentName ?? t('common.none')} />
      <ListItem
        title={t('people.fields.workerType')}
        value={t(`common.workerTypes.${employee.workerType}`)}
      />
      {employee.partnerName && <ListItem title={t('people.fields.partner')} value={employee.partnerName} />}
      <ListItem title={t('people.fields.status')} status={<EmployeeStatus status={employee.status} />} />
      <ListItem title={t('people.fields.hireDate')} value={formatDate(employee.hireDate)} />
      {employee.exitDate && (
        <ListItem title={t('people.fields.exitDate')} value={formatDate(employee.exitDate)} />
      )}
      <ListItem title={t('people.fields.baseSalary')} value={formatPayRate(t, employee)} />
      <ListItem title={t('people.fields.taxCity')} value={formatCity(employee.taxCity, i18n.language)} />
    </ListSection>
  );
}
