import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder } from './ui';

/** A list's EmptyPlaceholder, which says "no matches" instead while the list `isFiltered`. */
export function SearchPlaceholder({ isFiltered, ...placeholderProps }) {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyPlaceholder icon="search" title={t('common.noResults')} />
  ) : (
    <EmptyPlaceholder {...placeholderProps} />
  );
}
