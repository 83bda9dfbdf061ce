import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../components/NavigationItem';
import { ListItem, ListSection, ScreenLayout } from '../../components/ui';
import { useSession } from '../../context/SessionContext';

export function CompanySetupScreen() {
  const { t } = useTranslation();
  const { session, signOut } = useSession();
  return (
    <ScreenLayout title={t('auth.setupTitle')}>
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
      <ListSection note={t('auth.signedInAs', { phone: session?.phone })}>
        <ListItem icon="log-out" color="danger" title={t('auth.signOut')} onPress={signOut} />
      </ListSection>
    </ScreenLayout>
  );
}
