import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { listSites } from '../../api/generated';
import { SitesScreen } from './SitesScreen';

function renderSites(items = [buildSite()]) {
  return renderScreen(SitesScreen, { api: new FakeApi().setResponse(listSites, { items }) });
}

it('shows the gate count and radius of a site', async () => {
  await renderSites();

  expect(await screen.findByText('1 gate · 150 m radius')).toBeOnTheScreen();
});

it('leads from the empty state to the site form', async () => {
  const { navigations } = await renderSites([]);

  await pressButton('Add a site');

  expect(navigations).toEqual([{ name: 'SiteForm' }]);
});

it('searches a long list without regard to case', async () => {
  await renderSites(
    Array.from({ length: 10 }, (_, index) =>
      buildSite({ id: `site-${index}`, name: `Depot ${index}` }),
    ),
  );

  await fillField('Search', 'depot 7');

  await waitFor(() => expect(screen.getByText(/^Depot/)).toHaveTextContent('Depot 7'));
});
