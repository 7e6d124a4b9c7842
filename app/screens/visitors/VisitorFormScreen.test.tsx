import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { differenceInHours } from 'date-fns';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildSite } from '../../../test/fixtures/sites';
import { buildVisitor } from '../../../test/fixtures/visitors';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderedScreen } from '../../../test/renderScreen';
import { createVisitor, listDirectory, listSites, uploadVisitorPhoto } from '../../api/generated';
import { VisitorFormScreen } from './VisitorFormScreen';

const site = buildSite();

async function renderForm(options: Parameters<typeof renderScreen>[1] = {}, sites = [site]) {
  const api = new FakeApi()
    .setResponse(listSites, { items: sites })
    .setResponse(listDirectory, { items: [{ id: 'user-daniel', fullName: 'Daniel Kim' }] })
    .setResponse(uploadVisitorPhoto)
    .setResponse(createVisitor, buildVisitor());
  const rendered = await renderScreen(VisitorFormScreen, { api, ...options });
  await fillField('Name', ' Yuki Mori ');
  return rendered;
}

async function submitForm({ api, navigations }: RenderedScreen, label = 'Create pass') {
  await pressButton(label);
  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'Visitor', params: { visitorId: 'visitor-yuki' } }]),
  );
  return api.getRequests(createVisitor).at(-1)!.body;
}

async function takePhoto() {
  await pressButton('Add photo (optional)');
  await pressButton('Capture');
  await screen.findByLabelText('Visitor’s photo');
}

it('creates and approves in one step, in the organization’s time zone', async () => {
  const rendered = await renderForm({ organization: { timezone: 'Asia/Tokyo' } });
  await fillField('Company (optional)', 'Mori Design');
  await fillField('Start date', '2030-03-08');
  await fillField('Start time', '15:00');
  await fillField('End time', '16:30');

  const actual = await submitForm(rendered);

  expect(actual).toMatchObject({
    name: 'Yuki Mori',
    company: 'Mori Design',
    hostId: 'user-asha',
    siteId: site.id,
    windowStart: '2030-03-08T06:00:00.000Z',
    windowEnd: '2030-03-08T07:30:00.000Z',
    approve: true,
  });
});

it('moves the end with the start, also across midnight', async () => {
  const rendered = await renderForm();
  await fillField('Start date', '2030-03-08');
  await fillField('Start time', '23:00');

  const actual = await submitForm(rendered);

  expect(actual.windowEnd).toBe('2030-03-09T01:00:00.000Z');
});

it('refuses a window that ends before it starts, and keeps the input', async () => {
  const { api } = await renderForm();
  await fillField('Start time', '15:00');
  await fillField('End time', '14:00');

  await pressButton('Create pass');

  expect(await screen.findByText('The visit must end after it starts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/Yuki Mori/);
  expect(api.getRequests(createVisitor)).toEqual([]);
});

it('clears the server’s window error when the time changes', async () => {
  const { api } = await renderForm();
  api.setProblem(createVisitor, { field: 'windowEnd', userMessage: 'This time has passed.' });
  await pressButton('Create pass');
  await screen.findByText('This time has passed.');

  await fillField('End date', '2099-03-08');

  await waitFor(() => expect(screen.queryByText('This time has passed.')).not.toBeOnTheScreen());
});

it('asks for the site when there are several', async () => {
  await renderForm({}, [site, buildSite({ id: 'site-harbor', name: 'Harbor Depot' })]);

  await pressButton('Create pass');

  expect(await screen.findByText('Choose a site')).toBeOnTheScreen();
});

it('shows a refusal of the only site', async () => {
  const { api } = await renderForm();
  api.setProblem(createVisitor, { field: 'siteId', userMessage: 'Only at your own sites.' });

  await pressButton('Create pass');

  expect(await screen.findByText('Only at your own sites.')).toBeOnTheScreen();
});

it('sends the same id again after a lost response', async () => {
  const rendered = await renderForm();
  rendered.api.setNetworkError(createVisitor);
  await pressButton('Create pass');
  await screen.findByText(/No connection/);
  rendered.api.setResponse(createVisitor, buildVisitor());

  await submitForm(rendered);

  const [first, second] = rendered.api.getRequests(createVisitor);
  expect(second?.body.id).toBe(first?.body.id);
});

it('uploads the photo and attaches it to the visit', async () => {
  const rendered = await renderForm();
  await takePhoto();

  const actual = await submitForm(rendered);

  expect(rendered.api.getRequests(uploadVisitorPhoto)).toMatchObject([
    { path: { id: actual.photoId }, body: expect.any(FormData) },
  ]);
});

it('creates no visit when the photo is refused', async () => {
  const { api } = await renderForm();
  api.setProblem(uploadVisitorPhoto, { field: 'photo', userMessage: 'That photo is over 8 MB.' });
  await takePhoto();

  await pressButton('Create pass');

  expect(await screen.findByText('That photo is over 8 MB.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/Yuki Mori/);
  expect(api.getRequests(createVisitor)).toEqual([]);
});

it('offers Settings when the camera is denied', async () => {
  const { services } = await renderForm();
  services.camera.permission = 'denied';

  await pressButton('Add photo (optional)');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('registers a walk-in from now, for its host to decide', async () => {
  const rendered = await renderForm({
    params: { walkIn: true },
    user: { roles: ['guard'], siteIds: [site.id] },
  });
  await pressButton('Host');
  fireEvent.press(await screen.findByText('Daniel Kim'));
  fireEvent.press(screen.getByText('4 h'));

  const actual = await submitForm(rendered, 'Ask the host');

  expect(actual).toMatchObject({ hostId: 'user-daniel', approve: false });
  expect(differenceInHours(Date.now(), actual.windowStart)).toBe(0);
  expect(differenceInHours(actual.windowEnd, actual.windowStart)).toBe(4);
});

it('sends an admin without a site to add one', async () => {
  const api = new FakeApi().setResponse(listSites, { items: [] });
  const { navigations } = await renderScreen(VisitorFormScreen, {
    api,
    user: { roles: ['admin'] },
  });

  await pressButton('Add a site');

  expect(navigations).toEqual([{ name: 'SiteForm' }]);
});
