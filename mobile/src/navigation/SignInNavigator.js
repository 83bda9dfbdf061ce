import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../context/SessionContext';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { CompanySetupScreen } from '../screens/auth/CompanySetupScreen';
import { CreateCompanyScreen } from '../screens/auth/CreateCompanyScreen';
import { JoinCompanyScreen } from '../screens/auth/JoinCompanyScreen';
import { PrivacyNoticeScreen } from '../screens/auth/PrivacyNoticeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { STACK_OPTIONS } from './navigatorOptions';

const Stack = createNativeStackNavigator();

export function SignInNavigator() {
  const { session } = useSession();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {session ? (
        <>
          <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
          <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
          <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
