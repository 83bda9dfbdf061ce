import { formatCity } from '@lingban/domain/employees/cities';
import { buildTermsStartSchema } from '@lingban/domain/employees/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormMonthInput, FormSheet, useSchemaForm } from '../../../../components/form';
import { ListItem, ListSection, QueryBoundary } from '../../../../components/ui';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useUpdateEmployee } from '../../../../services/employees.service';
import { useEmploymentHistory } from '../../../../services/employment.service';

function TermsSheet({ employeeId, terms: { fromMonth, ...terms }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(buildTermsStartSchema(fromMonth), { effectiveMonth: fromMonth });
  const updateEmployee = useUpdateEmployee(employeeId);
  return (
    <FormSheet
      title={t('people.reapplyTerms')}
      form={form}
      onSubmit={start => updateEmployee.mutateAsync({ ...terms, ...start })}
      onClose={onClose}
    >
      <FormMonthInput
        name="effectiveMonth"
        label={t('people.form.effectiveMonth')}
        hint={t('people.form.effectiveMonthHint')}
      />
    </FormSheet>
  );
}

export function EmploymentHistory({ employeeId }) {
  const { t, i18n } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const [isEditingTerms, setEditingTerms] = useState(false);

  function renderTerms({ fromMonth, workerType, payrollTreatment, taxCity }, index) {
    const treatmentText = t(`people.payrollTreatments.${payrollTreatment}`);
    const startText = t('people.fromDate', { date: formatMonth(fromMonth) });
    return (
      <ListItem
        key={fromMonth}
        title={`${t(`common.workerTypes.${workerType}`)} · ${formatCity(taxCity, i18n.language)}`}
        subtitle={`${treatmentText}\n${startText}`}
        onPress={index === 0 ? () => setEditingTerms(true) : undefined}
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
          {isEditingTerms && (
            <TermsSheet employeeId={employeeId} terms={terms[0]} onClose={() => setEditingTerms(false)} />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
