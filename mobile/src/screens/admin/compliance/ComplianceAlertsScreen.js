import { ALERT_KINDS } from '@lingban/domain/compliance/alerts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { FilterChip, PagedList, ScreenLayout, SearchInput } from '../../../components/ui';
import { useComplianceAlerts } from '../../../services/compliance.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { AlertItem } from './AlertItem';
import { AlertSheet } from './AlertSheet';

export function ComplianceAlertsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState();
  const [selectedAlert, setSelectedAlert] = useState(null);
  const alertsQuery = useComplianceAlerts({ search, kind });
  const toolbar = (
    <View className="flex-row items-center gap-2">
      <View className="min-w-[45%] flex-1">
        <SearchInput placeholder={t('compliance.searchPlaceholder')} onSearch={setSearch} />
      </View>
      <FilterChip
        label={t('compliance.kind')}
        options={buildTranslatedOptions(t, 'compliance.kinds', ALERT_KINDS)}
        value={kind}
        onChange={setKind}
      />
    </View>
  );
  const empty = (
    <SearchPlaceholder
      isFiltered={Boolean(search || kind)}
      icon="shield"
      title={t('compliance.emptyTitle')}
      message={t('compliance.emptyMessage')}
    />
  );

  return (
    <ScreenLayout title={t('menu.complianceAlerts')} toolbar={toolbar} isScrollable={false}>
      <PagedList
        query={alertsQuery}
        empty={empty}
        renderItem={alert => <AlertItem alert={alert} onPress={setSelectedAlert} />}
      />
      {selectedAlert && <AlertSheet alert={selectedAlert} onClose={() => setSelectedAlert(null)} />}
    </ScreenLayout>
  );
}
