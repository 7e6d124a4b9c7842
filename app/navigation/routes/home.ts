import { ActivityScreen } from '../../screens/home/ActivityScreen';
import type { RouteGroup } from './RouteGroup';

export type HomeParamList = {
  Activity: { siteId?: string } | undefined;
};

export const homeRoutes: RouteGroup<HomeParamList> = { Activity: ActivityScreen };
