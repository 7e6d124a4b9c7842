import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PunchSite, Site, SiteList } from '../api/generated';
import { listSitesOptions } from '../api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '../api/queries';
import { usePreference } from '../context/AccountContext';
import { useCurrentUser } from './useCurrentUser';

export interface GuardGate {
  id: string;
  name: string;
  siteId: string;
  siteName: string;
}

interface GateChoice {
  /** The remembered gate, or the only one. Undefined while the guard has to choose. */
  gate: GuardGate | undefined;
  /** The gates at which the user may act as a guard. */
  gates: GuardGate[];
  chooseGate: (gateId: string) => void;
}

interface GuardGateState extends GateChoice {
  sitesQuery: UseQueryResult<SiteList, unknown>;
}

export function useGuardGate(): GuardGateState {
  const sitesQuery = useQuery({ ...listSitesOptions(), ...persistedQueryOptions });
  return { ...useGateChoice(sitesQuery.data?.items ?? []), sitesQuery };
}

/** A remembered gate is dropped once it is archived or its site is no longer the guard's. */
export function useGateChoice(sites: readonly (Site | PunchSite)[]): GateChoice {
  const { user, isAdmin } = useCurrentUser();
  const [gateId, chooseGate] = usePreference('guardGateId');

  const gates = sites
    .filter((site) => isAdmin || user.siteIds.includes(site.id))
    .flatMap((site) =>
      site.gates.map(({ id, name }) => ({ id, name, siteId: site.id, siteName: site.name })),
    );
  const gate = gates.length === 1 ? gates[0] : gates.find(({ id }) => id === gateId);
  return { gate, gates, chooseGate };
}
