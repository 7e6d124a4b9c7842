import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { MoreScreen } from '../screens/account/MoreScreen';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { useApprovalCounts } from '../screens/approvals/hooks/useApprovalCounts';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PunchScreen } from '../screens/punch/PunchScreen';
import { VisitorsScreen } from '../screens/visitors/VisitorsScreen';
import { fontFamilies, spacing, typography, useTheme } from '../theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

const tabIcons: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Home: { focused: 'home', unfocused: 'home-outline' },
  Punch: { focused: 'time', unfocused: 'time-outline' },
  Approvals: { focused: 'checkmark-done-circle', unfocused: 'checkmark-done-circle-outline' },
  Visitors: { focused: 'people', unfocused: 'people-outline' },
  More: { focused: 'grid', unfocused: 'grid-outline' },
};

export function MainTabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { canApprove } = useCurrentUser();
  const pendingCount = useApprovalCounts().data?.total ?? 0;

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.info,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: { fontFamily: fontFamilies.semibold, fontSize: 11 },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.label, fontFamily: fontFamilies.medium },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xxs },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={tabIcons[route.name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'info' : 'textSecondary'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Punch" component={PunchScreen} />
      {!canApprove && <Tab.Screen name="Visitors" component={VisitorsScreen} />}
      {canApprove && (
        <Tab.Screen
          name="Approvals"
          component={ApprovalsScreen}
          options={getBadgeOptions(pendingCount)}
        />
      )}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

function getBadgeOptions(pendingCount: number): BottomTabNavigationOptions {
  if (pendingCount === 0) return {};
  return {
    tabBarBadge: pendingCount > 99 ? '99+' : pendingCount,
    tabBarAccessibilityLabel: `Approvals, ${pendingCount} waiting`,
  };
}
