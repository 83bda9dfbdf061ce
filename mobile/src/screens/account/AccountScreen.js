import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS, LanguageSheet } from '../../components/LanguageSheet';
import { NavigationItem } from '../../components/NavigationItem';
import { NotificationsAction } from '../../components/NotificationsAction';
import { ListItem, ListSection, NameBadge, ScreenLayout, useConfirmation } from '../../components/ui';
import { useConfirmedAction } from '../../components/useConfirmedAction';
import { useClockQueue } from '../../context/ClockQueueContext';
import { useSession } from '../../context/SessionContext';
import { useSignOutEverywhere } from '../../services/auth.service';
import { DisplayNameSheet } from './DisplayNameSheet';

function getRoleKey({ role, employeeId, hasLeft }) {
  if (hasLeft) {
    return 'common.employeeStatuses.left';
  }
  return role === 'employee' && !employeeId ? 'menu.talentPool' : `common.roles.${role}`;
}

export function AccountScreen() {
  const { t, i18n } = useTranslation();
  const { user, company, signOut } = useSession();
  const requestConfirmation = useConfirmation();
  const signOutEverywhere = useSignOutEverywhere();
  const queuedCount = useClockQueue().entries.filter(entry => entry.status === 'queued').length;
  const [openSheet, setOpenSheet] = useState(null);
  const roleName = t(getRoleKey(user));

  async function confirmSignOut() {
    const isConfirmed =
      queuedCount === 0 ||
      (await requestConfirmation({
        title: t('attendance.clock.signOutTitle', { count: queuedCount }),
        message: t('attendance.clock.signOutMessage'),
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      signOut();
    }
  }

  const signOutEverywhereAction = useConfirmedAction(signOutEverywhere, {
    title: t('members.account.signOutEverywhere'),
    message: t('members.account.signOutEverywhereMessage'),
    confirmLabel: t('common.confirm'),
    isDestructive: true,
  });

  return (
    <ScreenLayout title={t('menu.account')} actions={<NotificationsAction />}>
      <ListSection>
        <ListItem
          leading={<NameBadge name={user.name ?? roleName} />}
          title={user.name ?? user.phone}
          subtitle={roleName}
        />
      </ListSection>
      <ListSection>
        <NavigationItem
          icon="briefcase"
          title={t('members.account.switchCompany')}
          subtitle={company.name}
          screen="CompanySwitcher"
        />
        {!user.employeeId && (
          <ListItem
            icon="edit-2"
            title={t('members.account.displayName')}
            subtitle={user.name ?? t('common.notSet')}
            onPress={() => setOpenSheet('name')}
          />
        )}
        <NavigationItem
          icon="smartphone"
          title={t('members.signInPhone')}
          subtitle={user.phone}
          screen="PhoneChange"
        />
        <ListItem
          icon="globe"
          title={t('auth.language')}
          subtitle={LANGUAGE_OPTIONS.find(option => option.value === i18n.language).label}
          onPress={() => setOpenSheet('language')}
        />
      </ListSection>
      <ListSection title={t('privacy.title')}>
        <NavigationItem icon="shield" title={t('privacy.notice.title')} screen="PrivacyNotice" />
        <NavigationItem icon="check-square" title={t('privacy.consents.title')} screen="Consents" />
        <NavigationItem icon="download" title={t('privacy.personal.title')} screen="PersonalExport" />
        <NavigationItem icon="user-x" title={t('privacy.closure.title')} screen="AccountClosure" />
      </ListSection>
      <ListSection>
        <ListItem icon="log-out" color="danger" title={t('auth.signOut')} onPress={confirmSignOut} />
        <ListItem
          icon="shield-off"
          color="danger"
          title={t('members.account.signOutEverywhere')}
          onPress={signOutEverywhereAction.onPress}
        />
      </ListSection>
      {openSheet === 'name' && <DisplayNameSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'language' && <LanguageSheet onClose={() => setOpenSheet(null)} />}
    </ScreenLayout>
  );
}
