import { canManageRole } from '@lingban/domain/accounts/roles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QrCodePanel } from '../../../components/QrCodePanel';
import {
  ActionButton,
  EmptyPlaceholder,
  InlineAlert,
  ListItem,
  ListSection,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useDevice } from '../../../context/DeviceContext';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useInvitation,
  useResendInvitation,
  useRevokeInvitation,
} from '../../../services/invitations.service';
import { buildInvitationUrl } from '../../../utils/invitationLinks';

function InvitationActions({ invitation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resendInvitation = useResendInvitation(invitation);
  const revokeInvitation = useRevokeInvitation(invitation.id);

  function sendNewInvitation() {
    resendInvitation.mutate(undefined, { onSuccess: ({ id }) => navigation.setParams({ invitationId: id }) });
  }

  const revokeAction = useConfirmedAction(
    revokeInvitation,
    {
      title: t('members.invitation.revoke'),
      message: t('members.invitation.revokeMessage', { phone: invitation.phone }),
      confirmLabel: t('members.invitation.revokeConfirm'),
      isDestructive: true,
    },
    () => navigation.goBack(),
  );

  return (
    <ListSection>
      <ListItem
        icon="refresh-cw"
        color="accent"
        title={t('members.invitation.resend')}
        disabled={resendInvitation.isPending}
        onPress={sendNewInvitation}
      />
      <ListItem
        icon="x-circle"
        color="danger"
        title={t('members.invitation.revoke')}
        onPress={revokeAction.onPress}
      />
    </ListSection>
  );
}

function InvitationDetails({ invitation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { user } = useSession();
  const { code, name, phone, role } = invitation;
  return (
    <>
      {invitation.isExpired ? (
        <InlineAlert color="warning" message={t('members.invitation.expiredMessage')} />
      ) : (
        <QrCodePanel
          value={buildInvitationUrl(code)}
          label={t('members.invitation.qrCode')}
          code={code}
          caption={t('members.invitation.caption', { phone })}
        />
      )}
      <ListSection>
        {name && <ListItem title={t('members.name')} value={name} />}
        <ListItem title={t('auth.phone')} value={phone} />
        <ListItem title={t('members.role')} value={t(`common.roles.${role}`)} />
        <ListItem title={t('members.invitation.validUntil')} value={formatDateTime(invitation.expiresAt)} />
      </ListSection>
      {canManageRole(user.role, role) && <InvitationActions invitation={invitation} />}
    </>
  );
}

export function InvitationScreen({ route }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { company } = useSession();
  const invitationQuery = useInvitation(route.params.invitationId);
  const isClosed = invitationQuery.error?.status === 404;
  const canShare = !isClosed && invitationQuery.data?.isExpired === false;

  function shareInvitation() {
    const { code, phone } = invitationQuery.data;
    const url = buildInvitationUrl(code);
    sharing.shareText(t('members.invitation.shareText', { companyName: company.name, phone, code, url }));
  }

  return (
    <ScreenLayout
      title={t('members.invitation.title')}
      footer={canShare && <ActionButton icon="share" label={t('common.share')} onPress={shareInvitation} />}
    >
      {isClosed ? (
        <EmptyPlaceholder icon="mail" title={t('members.invitation.closed')} />
      ) : (
        <QueryBoundary query={invitationQuery}>
          {invitation => <InvitationDetails invitation={invitation} />}
        </QueryBoundary>
      )}
    </ScreenLayout>
  );
}
