import { useTranslation } from 'react-i18next';
import { ActionButton, InlineAlert, ScreenLayout } from '../../components/ui';
import { RetainedDataSection } from './RetainedDataSection';

export function ClosureReceiptScreen({ receipt: { companyName, retainedData }, onDismiss }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      title={t('privacy.closure.closedTitle')}
      footer={<ActionButton label={t('privacy.closure.done')} onPress={onDismiss} />}
    >
      <InlineAlert color="success" message={t('privacy.closure.closedMessage', { companyName })} />
      <RetainedDataSection retainedData={retainedData} />
    </ScreenLayout>
  );
}
