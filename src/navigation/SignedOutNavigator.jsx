import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ForgotPasswordScreen } from '../features/auth/screens/ForgotPasswordScreen';
import { SetPasswordScreen } from '../features/auth/screens/SetPasswordScreen';
import { SetupScreen } from '../features/auth/screens/SetupScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { useApiQuery } from '../hooks/useApiQuery';

const Stack = createNativeStackNavigator();

/** Shows sign-in without waiting for the server, and first-run setup once it reports no users. */
export function SignedOutNavigator() {
  const { data: setupStatus, refresh } = useApiQuery('/auth/setup');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {setupStatus?.isSetupRequired ? (
        <Stack.Screen name="Setup">
          {() => <SetupScreen onAlreadySetUp={refresh} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
          />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
