import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListSection } from '../../../components/ui';

/** Opens EvidenceExportScreen with `{ employeeId or userId, name, startDate }`. */
export function EvidenceExportSection(params) {
  const { t } = useTranslation();
  return (
    <ListSection>
      <NavigationItem
        icon="archive"
        title={t('privacy.evidence.title')}
        subtitle={t('privacy.evidence.hint')}
        screen="EvidenceExport"
        params={params}
      />
    </ListSection>
  );
}
