import { AppearanceScreen } from '../../screens/account/AppearanceScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { RemindersScreen } from '../../screens/account/RemindersScreen';
import type { RouteGroup } from './RouteGroup';

export type AccountParamList = {
  Profile: undefined;
  Appearance: undefined;
  Reminders: undefined;
};

export const accountRoutes: RouteGroup<AccountParamList> = {
  Profile: ProfileScreen,
  Appearance: AppearanceScreen,
  Reminders: RemindersScreen,
};
