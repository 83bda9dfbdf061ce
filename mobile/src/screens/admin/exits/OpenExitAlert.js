import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/ui';
import { useExit } from '../../../services/exits.service';

/** Warns before a rehire, which ends the open steps of the earlier exit. */
export function OpenExitAlert({ employeeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: exit } = useExit(employeeId);

  if (!exit || exit.stage === 'complete') {
    return null;
  }
  return (
    <InlineAlert
      color="warning"
      message={t('exits.openBeforeRehire')}
      action={{
        label: t('exits.open'),
        onPress: () => navigation.navigate('Exit', { employeeId }, { pop: true }),
      }}
    />
  );
}
