import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { PersonFormScreen } from '../../screens/people/PersonFormScreen';
import { PersonScreen } from '../../screens/people/PersonScreen';
import { PolicyScreen } from '../../screens/policy/PolicyScreen';
import { GateFormScreen } from '../../screens/sites/GateFormScreen';
import { GateScreen } from '../../screens/sites/GateScreen';
import { SiteFormScreen } from '../../screens/sites/SiteFormScreen';
import { SiteScreen } from '../../screens/sites/SiteScreen';
import { SitesScreen } from '../../screens/sites/SitesScreen';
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

export const adminRoutes: RouteGroup<AdminParamList> = {
  People: PeopleScreen,
  Person: PersonScreen,
  PersonForm: PersonFormScreen,
  Sites: SitesScreen,
  Site: SiteScreen,
  SiteForm: SiteFormScreen,
  Gate: GateScreen,
  GateForm: GateFormScreen,
  Policy: PolicyScreen,
  AuditLog: AuditLogScreen,
};
