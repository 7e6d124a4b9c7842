import type { RouteGroup } from './RouteGroup';

export type AdminParamList = {
  People: undefined;
  Person: { userId: string };
  PersonForm: { userId?: string } | undefined;
  Sites: undefined;
  Site: { siteId: string };
  SiteForm: { siteId?: string } | undefined;
  Gate: { gateId: string };
  GateForm: { siteId?: string; gateId?: string } | undefined;
  Policy: undefined;
  AuditLog: undefined;
};

export const adminRoutes: RouteGroup<AdminParamList> = {};
