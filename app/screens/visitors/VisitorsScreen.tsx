import type { ReactElement } from 'react';

import type { ScreenProps } from '../../hooks/navigation';
import { VisitorList } from './components/VisitorList';

/** The tab of employees and guards. */
export function VisitorsScreen(): ReactElement {
  return <VisitorList isTab />;
}

/** The same list, opened from More or from a count on Home. */
export function VisitorListScreen({ route }: ScreenProps<'VisitorList'>): ReactElement {
  return <VisitorList initialView={route.params?.view} initialSiteId={route.params?.siteId} />;
}
