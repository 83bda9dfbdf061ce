import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MaskedNumberItem } from '../../../components/employees/MaskedNumberItem';
import { WechatLinkItem } from '../../../components/payments';
import {
  InlineAlert,
  ListItem,
  ListSection,
  QueryBoundary,
  ScreenLayout,
  useConfirmation,
} from '../../../components/ui';
import { useConsentRequest } from '../../../components/useConsentRequest';
import { useSession } from '../../../context/SessionContext';
import { useEmployee, useUpdatePayoutAccounts } from '../../../services/employees.service';
import { AlipayAccountSheet, BankAccountSheet } from './PayoutAccountSheets';

function AccountSection({ employee, isOwn, field, title, accountTitle, AccountSheet }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { requestConsent } = useConsentRequest('payout_account');
  const updateAccounts = useUpdatePayoutAccounts(employee.id);
  const [isEditing, setEditing] = useState(false);
  const account = employee[field];

  async function startEditing() {
    setEditing(!isOwn || (await requestConsent()));
  }

  async function removeAccount() {
    const isConfirmed = await requestConfirmation({
      title: t('people.payout.removeTitle', { account }),
      message: t('people.payout.removeMessage'),
      confirmLabel: t('people.payout.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateAccounts.mutate({ [field]: null });
    }
  }

  return (
    <>
      <ListSection
        title={title}
        action={account && { label: t('people.payout.remove'), onPress: removeAccount }}
      >
        {account && <MaskedNumberItem key={account} employee={employee} field={field} title={accountTitle} />}
        <ListItem
          color="accent"
          title={t(`people.payout.${account ? 'change' : 'add'}.${field}`)}
          onPress={startEditing}
        />
      </ListSection>
      {isEditing && <AccountSheet employee={employee} onClose={() => setEditing(false)} />}
    </>
  );
}

export function PayoutAccountsScreen({ route }) {
  const { t } = useTranslation();
  const { employeeId } = route.params;
  const isOwn = useSession().user.employeeId === employeeId;
  const employeeQuery = useEmployee(employeeId);
  return (
    <ScreenLayout title={t('people.payout.title')} onRefresh={employeeQuery.refetch}>
      <QueryBoundary query={employeeQuery}>
        {employee => (
          <>
            <InlineAlert
              message={
                isOwn ? t('people.payout.ownNotice') : t('people.payout.notice', { name: employee.name })
              }
            />
            <AccountSection
              employee={employee}
              isOwn={isOwn}
              field="bankAccount"
              title={t('people.payout.bank')}
              accountTitle={employee.bankName ?? t('people.fields.bankAccount')}
              AccountSheet={BankAccountSheet}
            />
            <AccountSection
              employee={employee}
              isOwn={isOwn}
              field="alipayAccount"
              title={t('people.payout.alipay')}
              accountTitle={t('people.fields.alipayAccount')}
              AccountSheet={AlipayAccountSheet}
            />
            {isOwn && (
              <ListSection>
                <WechatLinkItem />
              </ListSection>
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
