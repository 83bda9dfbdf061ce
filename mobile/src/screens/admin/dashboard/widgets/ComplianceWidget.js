import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../../../components/ui';
import { AlertItem } from '../../compliance/AlertItem';
import { AlertSheet } from '../../compliance/AlertSheet';

export function ComplianceWidget({ title, data: { items: alerts, totalCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedAlert, setSelectedAlert] = useState(null);
  const listAction = totalCount > alerts.length && {
    label: t('compliance.viewAll', { alertCount: totalCount }),
    onPress: () => navigation.navigate('ComplianceAlerts'),
  };
  return (
    <>
      <ListSection title={title} action={listAction}>
        {totalCount === 0 && <ListItem icon="shield" color="secondary" title={t('compliance.emptyTitle')} />}
        {alerts.map(alert => (
          <AlertItem key={alert.id} alert={alert} onPress={setSelectedAlert} />
        ))}
      </ListSection>
      {selectedAlert && <AlertSheet alert={selectedAlert} onClose={() => setSelectedAlert(null)} />}
    </>
  );
}
