import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { listSitesOptions } from '../api/generated/@tanstack/react-query.gen';
import { SectionHeader } from './SectionHeader';
import { SiteSheet } from './SiteSheet';

interface SiteFilterHeaderProps {
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

/** Renders nothing in an organization with one site, unless a site filter is set. */
export function SiteFilterHeader({ siteId, onChange }: SiteFilterHeaderProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const sites = useQuery(listSitesOptions()).data?.items ?? [];
  if (sites.length < 2 && !siteId) return null;
  const siteName = sites.find(({ id }) => id === siteId)?.name ?? 'One site';
  return (
    <>
      <SectionHeader
        small
        title={siteId ? siteName : 'All sites'}
        action={{ label: 'Change site', onPress: () => setIsOpen(true) }}
      />
      <SiteSheet
        visible={isOpen}
        selectedSiteId={siteId}
        onChoose={(site) => onChange(site?.id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
