import type { PunchOutcome } from '../../offline/punchQueue';
import { PunchQueueScreen } from '../../screens/punch/PunchQueueScreen';
import { PunchResultScreen } from '../../screens/punch/PunchResultScreen';
import type { RouteGroup } from './RouteGroup';

export type PunchParamList = {
  PunchResult: { outcome: Exclude<PunchOutcome, { status: 'rejected' }> };
  PunchQueue: undefined;
};

export const punchRoutes: RouteGroup<PunchParamList> = {
  PunchResult: PunchResultScreen,
  PunchQueue: PunchQueueScreen,
};
