import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AuthStackParamList } from '@/src/modules/auth/auth-routes';
import { ResetPasswordScreen } from '@/src/modules/auth/screens/ResetPasswordScreen';
import { SignInScreen } from '@/src/modules/auth/screens/SignInScreen';
import { SignUpScreen } from '@/src/modules/auth/screens/SignUpScreen';
import { navigationTheme } from '@/src/shared/theme/navigation-theme';

const AuthStack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
        <AuthStack.Screen name="SignUp" component={SignUpScreen} />
        <AuthStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </AuthStack.Navigator>
    </NavigationContainer>
  );
}
