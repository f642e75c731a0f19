import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Feed: undefined;
  Evidence: undefined;
  ReviewLog: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  BiometricSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** A push notification or link carries only `alertId`; an evidence package, only `transactionId`. */
  TransactionDetail: { transactionId: string; alertId?: string } | { transactionId?: undefined; alertId: string };
  ClipPlayer: { transactionId: string; clipId?: string };
  CashierPatterns: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
