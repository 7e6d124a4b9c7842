import type { RouteGroup } from './RouteGroup';

export type VisitorParamList = {
  VisitorList: { view?: string; siteId?: string } | undefined;
  Visitor: { visitorId: string };
  VisitorForm: { walkIn?: boolean } | undefined;
};

export const visitorRoutes: RouteGroup<VisitorParamList> = {};
