import type { Dashboard } from '../../../api/generated';

export interface SectionProps {
  dashboard: Dashboard;
  /** The site that `dashboard` is narrowed to. A count opens its list for the same site. */
  siteId: string | undefined;
}
