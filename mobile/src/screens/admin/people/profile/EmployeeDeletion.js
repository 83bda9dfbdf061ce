import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../../../components/ui';
import { useConfirmedAction } from '../../../../components/useConfirmedAction';
import { useDeleteEmployee } from '../../../../services/employees.service';

export function EmployeeDeletion({ employee: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = {
    title: t('people.deletion.title', { name }),
    message: t('people.deletion.effect'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  const { isLoading, onPress } = useConfirmedAction(useDeleteEmployee(id), confirmation, () =>
    navigation.goBack(),
  );
  return (
    <ListSection note={t('people.deletion.note')}>
      <ListItem
        icon="trash-2"
        color="danger"
        title={t('people.deletion.action')}
        disabled={isLoading}
        onPress={onPress}
      />
    </ListSection>
  );
}
