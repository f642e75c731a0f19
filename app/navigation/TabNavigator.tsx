import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { EvidenceScreen } from '@/app/tabs/EvidenceScreen';
import { FeedScreen } from '@/app/tabs/FeedScreen';
import { ReviewLogScreen } from '@/app/tabs/ReviewLogScreen';
import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import { TabBar } from '@/components/ui/TabBar';
import type { TabParamList } from '@/constants/routes';
import { useOpenRequestedAlert } from '@/hooks/push/useOpenRequestedAlert';
import { usePushNotifications } from '@/hooks/push/usePushNotifications';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted from the end of Biometric setup until the session ends. */
export function TabNavigator(): ReactElement {
  usePushNotifications();
  useOpenRequestedAlert();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Evidence" component={EvidenceScreen} />
      <Tab.Screen name="ReviewLog" component={ReviewLogScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
