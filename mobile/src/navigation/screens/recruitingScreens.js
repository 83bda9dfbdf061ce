import { InterviewFormScreen } from '../../screens/admin/interviews/InterviewFormScreen';
import { InterviewScreen } from '../../screens/admin/interviews/InterviewScreen';
import { InterviewsScreen } from '../../screens/admin/interviews/InterviewsScreen';
import { OnboardingListScreen } from '../../screens/admin/onboarding/OnboardingListScreen';
import { OnboardingScreen } from '../../screens/admin/onboarding/OnboardingScreen';
import { ApplicationFormScreen } from '../../screens/admin/recruiting/ApplicationFormScreen';
import { CandidateFormScreen } from '../../screens/admin/recruiting/CandidateFormScreen';
import { CandidateScreen } from '../../screens/admin/recruiting/CandidateScreen';
import { HireScreen } from '../../screens/admin/recruiting/HireScreen';
import { OfferFormScreen } from '../../screens/admin/recruiting/OfferFormScreen';
import { PositionFormScreen } from '../../screens/admin/recruiting/PositionFormScreen';
import { PositionQrCodeScreen } from '../../screens/admin/recruiting/PositionQrCodeScreen';
import { PositionScreen } from '../../screens/admin/recruiting/PositionScreen';
import { PositionsScreen } from '../../screens/admin/recruiting/PositionsScreen';

export const recruitingScreens = {
  management: {
    ApplicationForm: ApplicationFormScreen,
    Candidate: CandidateScreen,
    CandidateForm: CandidateFormScreen,
    Hire: HireScreen,
    InterviewForm: InterviewFormScreen,
    OfferForm: OfferFormScreen,
    Onboarding: OnboardingScreen,
    OnboardingList: OnboardingListScreen,
    Position: PositionScreen,
    PositionForm: PositionFormScreen,
    PositionQrCode: PositionQrCodeScreen,
    Positions: PositionsScreen,
  },
  shared: {
    Interview: InterviewScreen,
    Interviews: InterviewsScreen,
  },
};
