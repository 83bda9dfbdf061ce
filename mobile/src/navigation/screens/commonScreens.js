import { CreateCompanyScreen } from '../../screens/auth/CreateCompanyScreen';
import { JoinCompanyScreen } from '../../screens/auth/JoinCompanyScreen';
import { FileViewerScreen } from '../../screens/shared/FileViewerScreen';

export const commonScreens = {
  management: {},
  shared: {
    CreateCompany: CreateCompanyScreen,
    FileViewer: FileViewerScreen,
    JoinCompany: JoinCompanyScreen,
  },
};
