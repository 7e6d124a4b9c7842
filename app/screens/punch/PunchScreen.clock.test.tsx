import { waitFor } from '@testing-library/react-native';

import { buildAccessEvent } from '../../../test/fixtures/attendance';
import { buildPunchOverview, getTimeAgo } from '../../../test/fixtures/punch';
import { pressButton } from '../../../test/pressButton';
import { renderPunchScreen } from '../../../test/renderPunchScreen';
import { createPunch } from '../../api/generated';

it('queues a punch after the last one although the device clock is behind it', async () => {
  const lastEvent = buildAccessEvent({ direction: 'out', at: getTimeAgo(-3) });
  const overview = buildPunchOverview({ lastEvent });
  const { api, navigations } = await renderPunchScreen({ overview });
  api.setNetworkError(createPunch);

  await pressButton('Punch in');
  await pressButton('Yes, punch in');

  const expected = { input: { at: new Date(Date.parse(lastEvent.at) + 1).toISOString() } };
  await waitFor(() =>
    expect(navigations).toMatchObject([{ params: { outcome: { punch: expected } } }]),
  );
});
