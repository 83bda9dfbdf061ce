import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/ui';

const REQUEST_FORMS = [
  { kind: 'leave', icon: 'sun', screen: 'LeaveForm' },
  { kind: 'correction', icon: 'edit-3', screen: 'CorrectionForm' },
  { kind: 'overtime', icon: 'moon', screen: 'OvertimeForm' },
];

/** Without `employeeId`, the form asks for the employee. */
export function NewRequestSheet({ title, employeeId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = REQUEST_FORMS.map(({ kind, icon, screen }) => ({
    icon,
    label: t(`approvals.kinds.${kind}`),
    onPress: () => navigation.navigate(screen, { employeeId }),
  }));
  return <MenuSheet title={title} actions={actions} onClose={onClose} />;
}
