import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/app/auth/SignInScreen';
import { CashierPatternsScreen } from '@/app/patterns/CashierPatternsScreen';
import { ClipPlayerScreen } from '@/app/transaction/ClipPlayerScreen';
import { TransactionDetailScreen } from '@/app/transaction/TransactionDetailScreen';
import type { RootStackParamList } from '@/constants/routes';
import { useSessionStore } from '@/store/sessionStore';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every route is a card: a native modal would draw above the lock. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
          <Stack.Screen name="ClipPlayer" component={ClipPlayerScreen} />
          <Stack.Screen name="CashierPatterns" component={CashierPatternsScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
