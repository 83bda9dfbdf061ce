import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssignmentItem } from '../../../components/gigs';
import { QueryScreen } from '../../../components/QueryScreen';
import {
  EmptyPlaceholder,
  IconAction,
  ListItem,
  ListSection,
  PagedList,
  ScreenLayout,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAssignments } from '../../../services/gigAssignments.service';
import { usePoolMember } from '../../../services/talentPool.service';
import { joinDetails } from '../../../utils/joinDetails';
import { MemberInvitations } from './MemberInvitations';
import { PoolMemberMenu } from './PoolMemberMenu';

function MemberDetails({ member }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { formatDateTime } = useFormatters();
  const { phone, skillTags, referrerName, partnerName, consentedAt, completedTaskCount } = member;
  return (
    <ListSection>
      <ListItem
        title={t('referrals.pool.phone')}
        subtitle={phone}
        accessory={
          <IconAction
            icon="phone"
            color="accent"
            label={t('referrals.pool.call')}
            onPress={() => links.openUrl(`tel:${phone}`)}
          />
        }
      />
      <ListItem title={t('referrals.pool.skills')} value={joinDetails(...skillTags) || t('common.notSet')} />
      {referrerName && <ListItem title={t('referrals.referrer')} value={referrerName} />}
      {partnerName && <ListItem title={t('people.fields.partner')} value={partnerName} />}
      <ListItem title={t('referrals.pool.joinedAt')} value={formatDateTime(consentedAt)} />
      <ListItem
        title={t('referrals.pool.completedTasks')}
        value={t('referrals.pool.taskCount', { count: completedTaskCount })}
      />
    </ListSection>
  );
}

function PoolMember({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout
      title={member.name}
      actions={<PoolMemberMenu member={member} />}
      footer={<MemberInvitations member={member} />}
      isScrollable={false}
    >
      <PagedList
        query={useAssignments({ workerId: member.id })}
        header={<MemberDetails member={member} />}
        empty={<EmptyPlaceholder icon="zap" title={t('gigs.worker.noAssignments')} />}
        renderItem={assignment => (
          <AssignmentItem
            assignment={assignment}
            onPress={() => navigation.navigate('GigTask', { taskId: assignment.taskId })}
          />
        )}
      />
    </ScreenLayout>
  );
}

export function PoolMemberScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('menu.talentPool')} query={usePoolMember(route.params.userId)}>
      {member => <PoolMember member={member} />}
    </QueryScreen>
  );
}
