import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../../components/NavigationItem';
import { ListItem, ListSection, useConfirmation } from '../../../../components/ui';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useCancelExit, useConfirmArrival } from '../../../../services/employment.service';
import { ExitSheet } from './ExitSheet';

export function EmploymentActions({ employee }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const requestConfirmation = useConfirmation();
  const { id: employeeId, name, hireDate, exitDate, isArrivalConfirmed } = employee;
  const confirmArrival = useConfirmArrival(employeeId);
  const cancelExit = useCancelExit(employeeId);
  const [isEditingExit, setEditingExit] = useState(false);
  const hasLeft = employee.status === 'left';

  async function requestArrival() {
    const message = t('people.arrivalMessage', { name, date: formatDate(hireDate) });
    if (
      await requestConfirmation({
        title: t('people.confirmArrival'),
        message,
        confirmLabel: t('common.confirm'),
      })
    ) {
      confirmArrival.mutate();
    }
  }

  async function requestCancellation() {
    const message = t('people.exit.cancelMessage', { name });
    if (
      await requestConfirmation({
        title: t('people.exit.cancel'),
        message,
        confirmLabel: t('people.exit.keepEmployed'),
      })
    ) {
      cancelExit.mutate();
    }
  }

  return (
    <>
      <ListSection>
        {!isArrivalConfirmed && !hasLeft && (
          <ListItem
            icon="user-check"
            color="accent"
            title={t('people.confirmArrival')}
            onPress={requestArrival}
          />
        )}
        {hasLeft && (
          <NavigationItem
            icon="user-plus"
            color="accent"
            title={t('people.rehire')}
            screen="Rehire"
            params={{ employeeId }}
          />
        )}
        {exitDate && !hasLeft && (
          <ListItem
            icon="rotate-ccw"
            color="accent"
            title={t('people.exit.cancel')}
            onPress={requestCancellation}
          />
        )}
        <ListItem
          icon="log-out"
          color={exitDate ? 'accent' : 'danger'}
          title={exitDate ? t('people.exit.correct') : t('people.exit.start')}
          onPress={() => setEditingExit(true)}
        />
      </ListSection>
      {isEditingExit && <ExitSheet employee={employee} onClose={() => setEditingExit(false)} />}
    </>
  );
}
