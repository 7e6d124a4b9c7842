import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { createSite, updateSite, type Site } from '../../api/generated';
import { getSiteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Card,
  FilterChips,
  FormLoader,
  FormScreen,
  NumberField,
  TextField,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { SitePositionCard } from './components/SitePositionCard';
import {
  DEFAULT_RADIUS_M,
  formatCoordinates,
  parseCoordinates,
  radiusSchema,
  siteFormSchema,
} from './siteForm';
import { useSiteInvalidation } from './useSiteInvalidation';

const radiusPresets = ['50', '150', '300', '500'].map((value) => ({ value, label: `${value} m` }));

export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>): ReactElement {
  const siteId = route.params?.siteId;
  return siteId ? <StoredSiteForm siteId={siteId} /> : <SiteForm />;
}

function StoredSiteForm({ siteId }: { siteId: string }): ReactElement {
  const query = useQuery(getSiteOptions({ path: { id: siteId } }));
  return (
    <FormLoader title="Edit site" query={query}>
      {(site) => <SiteForm site={site} />}
    </FormLoader>
  );
}

function SiteForm({ site }: { site?: Site }): ReactElement {
  const requestId = useRequestId();
  const invalidateSites = useSiteInvalidation();
  const form = useScreenForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: {
      name: site?.name ?? '',
      coordinates: site ? formatCoordinates(site) : '',
      radiusM: String(site?.radiusM ?? DEFAULT_RADIUS_M),
    },
  });
  const { control } = form;
  const [name, coordinatesText, radiusText] = useWatch({
    control,
    name: ['name', 'coordinates', 'radiusM'],
  });
  const center = parseCoordinates(coordinatesText);
  const radiusM = radiusSchema.safeParse(radiusText).data ?? DEFAULT_RADIUS_M;

  function setText(field: 'coordinates' | 'radiusM', text: string): void {
    form.setValue(field, text, { shouldDirty: true, shouldValidate: true });
  }

  async function saveSite({
    coordinates,
    ...values
  }: z.output<typeof siteFormSchema>): Promise<void> {
    if (site) {
      // The text is rounded, so sending it back unchanged would move the site.
      const hasMoved = formatCoordinates(coordinates) !== formatCoordinates(site);
      await updateSite({
        path: { id: site.id },
        body: { ...values, ...(hasMoved && coordinates) },
      });
    } else {
      await createSite({ body: { ...values, ...coordinates, id: requestId } });
    }
    invalidateSites();
    showToast(site ? 'Changes saved' : `${values.name} added`);
  }

  return (
    <FormScreen
      title={site ? 'Edit site' : 'Add a site'}
      form={form}
      submitLabel={site ? 'Save changes' : 'Add site'}
      onSubmit={saveSite}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Site name"
          placeholder="Head office"
          autoCapitalize="words"
        />
      </Card>
      <SitePositionCard
        area={center && { ...center, name, radiusM }}
        onMove={(coordinates) => setText('coordinates', formatCoordinates(coordinates))}
      />
      <Card>
        <NumberField control={control} name="radiusM" label="Radius" unit="m" />
        <FilterChips
          label="Common sizes"
          options={radiusPresets}
          value={radiusText}
          onChange={(text) => setText('radiusM', text)}
        />
        <TextField
          control={control}
          name="coordinates"
          label="Coordinates"
          hint="Not at the site? Paste them from a maps app."
          placeholder="Latitude, longitude"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          maxLength={100}
        />
      </Card>
    </FormScreen>
  );
}
