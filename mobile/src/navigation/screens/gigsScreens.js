import { FeePaymentScreen } from '../../screens/admin/gigs/FeePaymentScreen';
import { GigReviewScreen } from '../../screens/admin/gigs/GigReviewScreen';
import { GigSettlementScreen } from '../../screens/admin/gigs/GigSettlementScreen';
import { GigTaskFormScreen } from '../../screens/admin/gigs/GigTaskFormScreen';
import { GigTaskScreen } from '../../screens/admin/gigs/GigTaskScreen';
import { GigTasksScreen } from '../../screens/admin/gigs/GigTasksScreen';
import { InvoiceScreen } from '../../screens/admin/gigs/InvoiceScreen';
import { InvoicesScreen } from '../../screens/admin/gigs/InvoicesScreen';
import { ServiceFeesScreen } from '../../screens/admin/gigs/ServiceFeesScreen';
import { GigClockInScreen } from '../../screens/employee/gigs/GigClockInScreen';
import { GigProofScreen } from '../../screens/employee/gigs/GigProofScreen';
import { GigScreen } from '../../screens/employee/gigs/GigScreen';
import { GigsScreen } from '../../screens/employee/gigs/GigsScreen';
import { InspectionFormScreen } from '../../screens/employee/gigs/InspectionFormScreen';
import { InspectionsScreen } from '../../screens/employee/gigs/InspectionsScreen';
import { MyFeesScreen } from '../../screens/employee/gigs/MyFeesScreen';
import { SupervisedTaskScreen } from '../../screens/employee/gigs/SupervisedTaskScreen';
import { SupervisedTasksScreen } from '../../screens/employee/gigs/SupervisedTasksScreen';

export const gigsScreens = {
  management: {
    FeePayment: FeePaymentScreen,
    GigReview: GigReviewScreen,
    GigSettlement: GigSettlementScreen,
    GigTask: GigTaskScreen,
    GigTaskForm: GigTaskFormScreen,
    GigTasks: GigTasksScreen,
    Invoice: InvoiceScreen,
    Invoices: InvoicesScreen,
    ServiceFees: ServiceFeesScreen,
  },
  shared: {
    Gig: GigScreen,
    GigClockIn: GigClockInScreen,
    GigInspectionForm: InspectionFormScreen,
    GigInspections: InspectionsScreen,
    GigProof: GigProofScreen,
    Gigs: GigsScreen,
    MyFees: MyFeesScreen,
    SupervisedTask: SupervisedTaskScreen,
    SupervisedTasks: SupervisedTasksScreen,
  },
};
