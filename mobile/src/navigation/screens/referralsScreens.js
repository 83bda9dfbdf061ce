import { ReferralRewardsScreen } from '../../screens/admin/referrals/ReferralRewardsScreen';
import { ReferralScreen } from '../../screens/admin/referrals/ReferralScreen';
import { PoolInvitationScreen } from '../../screens/admin/talentPool/PoolInvitationScreen';
import { PoolMemberScreen } from '../../screens/admin/talentPool/PoolMemberScreen';
import { TalentPoolScreen } from '../../screens/admin/talentPool/TalentPoolScreen';
import { MyReferralsScreen } from '../../screens/employee/referrals/MyReferralsScreen';
import { PoolMembershipScreen } from '../../screens/employee/talentPool/PoolMembershipScreen';

export const referralsScreens = {
  management: {
    PoolInvitation: PoolInvitationScreen,
    PoolMember: PoolMemberScreen,
    Referral: ReferralScreen,
    ReferralRewards: ReferralRewardsScreen,
    TalentPool: TalentPoolScreen,
  },
  shared: { MyReferrals: MyReferralsScreen, PoolMembership: PoolMembershipScreen },
};
