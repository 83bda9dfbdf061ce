import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, ScreenLayout } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { CompanyEntrySection } from './CompanyEntrySection';

export function CompanySetupScreen() {
  const { t } = useTranslation();
  const { session, signOut } = useSession();
  return (
    <ScreenLayout title={t('auth.setupTitle')}>
      <CompanyEntrySection />
      <ListSection note={t('auth.signedInAs', { phone: session?.phone })}>
        <ListItem icon="log-out" color="danger" title={t('auth.signOut')} onPress={signOut} />
      </ListSection>
    </ScreenLayout>
  );
}
