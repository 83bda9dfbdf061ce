import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, ScreenLayout } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useOwnCompanies, useSwitchCompany } from '../../services/auth.service';
import { CompanyEntrySection } from './CompanyEntrySection';

/** Lists the companies whose talent pool this phone joined, on a public page, after it signed in. */
function JoinedCompaniesSection() {
  const companies = useOwnCompanies().data?.filter(company => !company.needsIdNumberSuffix) ?? [];
  const switchCompany = useSwitchCompany();
  if (companies.length === 0) {
    return null;
  }
  return (
    <ListSection>
      {companies.map(({ id, name }) => (
        <ListItem
          key={id}
          icon="log-in"
          title={name}
          onPress={() => switchCompany.mutate({ companyId: id })}
        />
      ))}
    </ListSection>
  );
}

export function CompanySetupScreen() {
  const { t } = useTranslation();
  const { session, signOut } = useSession();
  return (
    <ScreenLayout title={t('auth.setupTitle')}>
      <JoinedCompaniesSection />
      <CompanyEntrySection />
      <ListSection note={t('auth.signedInAs', { phone: session?.phone })}>
        <ListItem icon="log-out" color="danger" title={t('auth.signOut')} onPress={signOut} />
      </ListSection>
    </ScreenLayout>
  );
}
