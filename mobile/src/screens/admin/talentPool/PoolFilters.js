import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '../../../components/ui';
import { usePoolFilters } from '../../../services/talentPool.service';

/** `filters` is `{ skillTag?, referrerUserId? }`. `children` follow the chips in their row. */
export function PoolFilters({ filters, onChange, children }) {
  const { t } = useTranslation();
  const { skillTags = [], referrers = [] } = usePoolFilters().data ?? {};
  return (
    <View className="flex-row items-center gap-2">
      <FilterChip
        label={t('referrals.pool.skills')}
        options={skillTags.map(({ tag }) => ({ value: tag, label: tag }))}
        value={filters.skillTag}
        onChange={skillTag => onChange({ ...filters, skillTag })}
      />
      <FilterChip
        label={t('referrals.referrer')}
        options={referrers.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.referrerUserId}
        onChange={referrerUserId => onChange({ ...filters, referrerUserId })}
      />
      {children}
    </View>
  );
}
