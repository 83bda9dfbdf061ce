import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';

/** Tells HR what prevents sending or signing, each with the action that corrects it. */
export function DocumentAlerts({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const { status, employeeId, signerUserId, recipientName, recipientPhone, problems = [] } = document;
  const buildAction = (label, screen, params) => ({
    label,
    onPress: () => navigation.navigate(screen, params),
  });
  const actionsByTarget = {
    company: isAdmin && buildAction(t('documents.openCompanySettings'), 'CompanySettings'),
    record: employeeId && buildAction(t('documents.completeRecord'), 'EmployeeForm', { employeeId }),
    draft: buildAction(t('documents.editDraft'), 'DraftForm', { draft: document }),
  };
  return (
    <>
      {problems.map(({ code, message, target }) => (
        <InlineAlert key={code} color="warning" message={message} action={actionsByTarget[target]} />
      ))}
      {status === 'sent' && !signerUserId && (
        <InlineAlert
          color="warning"
          message={t('documents.noAccount', { name: recipientName })}
          action={buildAction(t('documents.invite'), 'InvitationForm', { employeeId, phone: recipientPhone })}
        />
      )}
    </>
  );
}
