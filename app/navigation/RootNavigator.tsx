import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BiometricSetupScreen } from '@/app/auth/BiometricSetupScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { CashierPatternsScreen } from '@/app/patterns/CashierPatternsScreen';
import { ClipPlayerScreen } from '@/app/transaction/ClipPlayerScreen';
import { TransactionDetailScreen } from '@/app/transaction/TransactionDetailScreen';
import { darkColors } from '@/constants/colors';
import type { RootStackParamList } from '@/constants/routes';
import { useLockStore } from '@/store/lockStore';
import { useSessionStore } from '@/store/sessionStore';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// The full-screen back swipe of iOS would take over drags on the timeline.
const PLAYER_OPTIONS = { fullScreenGestureEnabled: false, contentStyle: { backgroundColor: darkColors.background } };

/** Every route is a card: a native modal would draw above the lock. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isSetupComplete = useLockStore((state) => state.isEnabled !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A transition would show the previous screen when a session ends under the lock. */}
      {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'none' }} />}
      {isSignedIn && !isSetupComplete && <Stack.Screen name="BiometricSetup" component={BiometricSetupScreen} />}
      {isSignedIn && isSetupComplete && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
          <Stack.Screen name="ClipPlayer" component={ClipPlayerScreen} options={PLAYER_OPTIONS} />
          <Stack.Screen name="CashierPatterns" component={CashierPatternsScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
