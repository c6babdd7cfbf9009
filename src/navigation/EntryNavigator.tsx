import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { NoInstituteScreen } from '../screens/auth/NoInstituteScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { InstituteSetupScreen } from '../screens/institute/InstituteSetupScreen';
import type { EntryParamList } from './types';

const Stack = createNativeStackNavigator<EntryParamList>();

type Props = { isSignedIn: boolean };

export function EntryNavigator({ isSignedIn }: Props) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="NoInstitute" component={NoInstituteScreen} />
          <Stack.Screen name="InstituteSetup" component={InstituteSetupScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
