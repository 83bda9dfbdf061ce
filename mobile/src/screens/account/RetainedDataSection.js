import { describeRetainedData } from '@lingban/domain/privacy/retentionTexts';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../components/ui';

export function RetainedDataSection({ retainedData }) {
  const { t, i18n } = useTranslation();
  const isEmpty = retainedData.length === 0;
  return (
    <ListSection title={t('privacy.closure.keptTitle')} note={!isEmpty && t('privacy.closure.keptNote')}>
      {isEmpty && <ListItem title={t('privacy.closure.nothingKept')} />}
      {retainedData.map(data => {
        const { title, period } = describeRetainedData(data, i18n.language);
        return <ListItem key={data.category} title={title} subtitle={period} />;
      })}
    </ListSection>
  );
}
