import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Site } from '../api/generated';
import { listSitesOptions } from '../api/generated/@tanstack/react-query.gen';
import { formatCount } from '../utils/format';
import { ChoiceSheet } from './ChoiceSheet';
import { QueryFallback } from './QueryView';

interface SiteSheetProps {
  visible: boolean;
  selectedSiteId: string | undefined;
  /** Receives null for "All sites". */
  onChoose: (site: Site | null) => void;
  onClose: () => void;
}

/** Filters a screen by site. Choosing also closes the sheet. */
export function SiteSheet({
  visible,
  selectedSiteId = '',
  onChoose,
  onClose,
}: SiteSheetProps): ReactElement {
  const query = useQuery({ ...listSitesOptions(), enabled: visible });
  const sites = query.data?.items ?? [];
  const siteOptions = sites.map((site) => ({
    value: site.id,
    label: site.name,
    description: formatCount(site.gates.length, 'gate'),
  }));
  return (
    <ChoiceSheet
      visible={visible}
      title="Choose a site"
      options={[{ value: '', label: 'All sites' }, ...siteOptions]}
      value={selectedSiteId}
      onChoose={({ value }) => onChoose(sites.find((site) => site.id === value) ?? null)}
      onClose={onClose}
    >
      {!query.data && <QueryFallback query={query} />}
    </ChoiceSheet>
  );
}
