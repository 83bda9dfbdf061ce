import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../../components/NavigationItem';
import { InlineAlert, ListItem, ListSection } from '../../../../components/ui';
import { useConfirmedAction } from '../../../../components/useConfirmedAction';
import { useCancelExit } from '../../../../services/employment.service';
import { useCanChangeEmployment } from '../../members/managerPermissions';
import { ExitSheet } from './ExitSheet';

export function EmploymentActions({ employee }) {
  const { t } = useTranslation();
  const { id: employeeId, name, exitDate, exitReason } = employee;
  const cancellation = useConfirmedAction(useCancelExit(employeeId), {
    title: t('people.exit.cancel'),
    message: t('people.exit.cancelMessage', { name }),
    confirmLabel: t('people.exit.keepEmployed'),
  });
  const [isEditingExit, setEditingExit] = useState(false);
  const canChangeEmployment = useCanChangeEmployment(employeeId);
  const hasLeft = employee.status === 'left';
  // An imported last day has no reason, and nothing is prepared for the exit until HR gives one.
  const recordedExitLabel = exitReason ? t('people.exit.correct') : t('people.exit.complete');

  if (!canChangeEmployment) {
    return <InlineAlert message={t('people.exit.adminOnly')} />;
  }
  return (
    <>
      <ListSection>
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
            onPress={cancellation.onPress}
          />
        )}
        {employee.isArrivalConfirmed && (
          <ListItem
            icon="log-out"
            color={exitDate ? 'accent' : 'danger'}
            title={exitDate ? recordedExitLabel : t('people.exit.start')}
            onPress={() => setEditingExit(true)}
          />
        )}
      </ListSection>
      {isEditingExit && <ExitSheet employee={employee} onClose={() => setEditingExit(false)} />}
    </>
  );
}
