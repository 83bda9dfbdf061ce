import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../components/NavigationItem';
import { ListSection } from '../../components/ui';

export function CompanyEntrySection() {
  const { t } = useTranslation();
  return (
    <ListSection>
      <NavigationItem
        icon="briefcase"
        title={t('auth.createCompany')}
        subtitle={t('auth.createCompanyHint')}
        screen="CreateCompany"
      />
      <NavigationItem
        icon="user-plus"
        title={t('auth.joinCompany')}
        subtitle={t('auth.joinCompanyHint')}
        screen="JoinCompany"
      />
    </ListSection>
  );
}
