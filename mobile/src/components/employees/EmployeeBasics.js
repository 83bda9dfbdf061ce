import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { NavigationItem } from '../NavigationItem';
import { ListItem, ListSection } from '../ui';
import { MaskedNumberItem } from './MaskedNumberItem';

export function EmployeeBasics({ employee }) {
  const { t } = useTranslation();
  const notSet = t('common.notSet');
  const { bankAccount, alipayAccount, emergencyContactName, emergencyContactPhone } = employee;
  const accounts = [
    bankAccount && `${t('people.payout.bank')} ${bankAccount}`,
    alipayAccount && `${t('people.payout.alipay')} ${alipayAccount}`,
  ];
  return (
    <>
      <ListSection title={t('people.sections.contact')}>
        <ListItem title={t('people.fields.phone')} value={employee.phone ?? notSet} />
        <ListItem title={t('people.fields.address')} value={employee.address ?? notSet} />
        <ListItem
          title={t('people.fields.emergencyContactName')}
          value={[emergencyContactName, emergencyContactPhone].filter(Boolean).join(' ') || notSet}
        />
      </ListSection>
      <ListSection title={t('people.sections.identity')} note={t('people.revealNote')}>
        <MaskedNumberItem
          key={employee.idNumber}
          employee={employee}
          field="idNumber"
          title={t(`people.idTypes.${employee.idType}`)}
        />
        <NavigationItem
          title={t('people.payout.title')}
          subtitle={joinDetails(...accounts) || notSet}
          screen="PayoutAccounts"
          params={{ employeeId: employee.id }}
        />
      </ListSection>
    </>
  );
}
