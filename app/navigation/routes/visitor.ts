import type { VisitorView } from '../../api/generated';
import { VisitorFormScreen } from '../../screens/visitors/VisitorFormScreen';
import { VisitorScreen } from '../../screens/visitors/VisitorScreen';
import { VisitorListScreen } from '../../screens/visitors/VisitorsScreen';
import type { RouteGroup } from './RouteGroup';

export type VisitorParamList = {
  VisitorList: { view?: VisitorView; siteId?: string } | undefined;
  Visitor: { visitorId: string };
  VisitorForm: { walkIn?: boolean } | undefined;
};

export const visitorRoutes: RouteGroup<VisitorParamList> = {
  VisitorList: VisitorListScreen,
  Visitor: VisitorScreen,
  VisitorForm: VisitorFormScreen,
};
