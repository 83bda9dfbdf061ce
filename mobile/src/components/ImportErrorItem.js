import { useTranslation } from 'react-i18next';
import { ListItem } from './ui';

export function ImportErrorItem({ error: { rowNumber, columnName, message } }) {
  const { t } = useTranslation();
  return <ListItem title={t('common.file.cell', { rowNumber, columnName })} subtitle={message} />;
}
