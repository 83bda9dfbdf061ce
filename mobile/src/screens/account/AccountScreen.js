import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListItem, ListSection, ScreenLayout } from '../../components/ui';
import { useSession } from '../../context/SessionContext';

export function AccountScreen() {
  const { t } = useTranslation();
  const { user, company, signOut } = useSession();
  const [isLanguageOpen, setLanguageOpen] = useState(false);
  return (
    <ScreenLayout title={t('menu.account')}>
      <ListSection>
        <ListItem
          title={user.name ?? user.phone}
          subtitle={company.name}
          value={t(`common.roles.${user.role}`)}
        />
      </ListSection>
      <ListSection>
        <ListItem icon="globe" title={t('auth.language')} onPress={() => setLanguageOpen(true)} />
        <ListItem icon="log-out" color="danger" title={t('auth.signOut')} onPress={signOut} />
      </ListSection>
      {isLanguageOpen && <LanguageSheet onClose={() => setLanguageOpen(false)} />}
    </ScreenLayout>
  );
}
