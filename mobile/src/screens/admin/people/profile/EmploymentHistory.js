import { formatCity } from '@lingban/domain/employees/cities';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, QueryBoundary } from '../../../../components/ui';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useEmploymentHistory } from '../../../../services/employment.service';

export function EmploymentHistory({ employeeId }) {
  const { t, i18n } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();

  function renderTerms({ fromMonth, workerType, payrollTreatment, taxCity }) {
    return (
      <ListItem
        key={fromMonth}
        title={`${t(`common.workerTypes.${workerType}`)} · ${formatCity(taxCity, i18n.language)}`}
        subtitle={t(`people.payrollTreatments.${payrollTreatment}`)}
        value={t('people.fromDate', { date: formatMonth(fromMonth) })}
      />
    );
  }

  function renderPeriod({ id, hireDate, exitDate, exitReason }) {
    return (
      <ListItem
        key={id}
        title={
          exitDate
            ? `${formatDate(hireDate)} – ${formatDate(exitDate)}`
            : t('people.fromDate', { date: formatDate(hireDate) })
        }
        subtitle={exitReason && t(`people.exitReasons.${exitReason}`)}
      />
    );
  }

  return (
    <QueryBoundary query={useEmploymentHistory(employeeId)}>
      {({ periods, terms }) => (
        <>
          {terms.length > 1 && (
            <ListSection title={t('people.sections.terms')}>{terms.map(renderTerms)}</ListSection>
          )}
          <ListSection title={t('people.sections.periods')}>{periods.map(renderPeriod)}</ListSection>
        </>
      )}
    </QueryBoundary>
  );
}
