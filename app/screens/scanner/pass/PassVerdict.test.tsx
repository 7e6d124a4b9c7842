import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../test/FakeApi';
import { fillField, pressOption } from '../../../../test/fillField';
import { buildVisitor } from '../../../../test/fixtures/visitors';
import { pressButton } from '../../../../test/pressButton';
import { renderScanner } from '../../../../test/renderScanner';
import {
  getVisitorPhoto,
  scanVisitorPass,
  type Visitor,
  type VisitorScanProblem,
} from '../../../api/generated';

const checkedIn = buildVisitor({
  status: 'checkedIn',
  scanOutcome: 'checkedIn',
  inAt: '2027-03-08T15:05:00Z',
});
const outAt = '2027-03-08T16:40:00Z';

async function scanPass(api: FakeApi) {
  const { scanCode } = await renderScanner({ api });
  await scanCode('K7MD-4QXP');
}

async function typePassCode(api: FakeApi, passCode: string) {
  await renderScanner({ api });
  await pressButton('Type code');
  await pressOption('tab', 'Visitor pass');
  await fillField('Pass code', passCode);
  await pressButton('Check pass');
}

it.each<[string, Partial<Visitor>, string]>([
  ['Checked in', {}, 'Asha Rao has been notified'],
  ['Already checked in', { scanOutcome: 'unchanged' }, 'Inside since 3:05 PM'],
  ['Checked out', { scanOutcome: 'checkedOut', outAt }, 'Left at 4:40 PM'],
  ['Already checked out', { scanOutcome: 'unchanged', outAt }, 'Left at 4:40 PM'],
  ['Pass is valid', { scanOutcome: 'verified', inAt: undefined }, 'No check-in recorded'],
])('shows the verdict "%s"', async (expectedTitle, overrides, expectedMessage) => {
  await scanPass(new FakeApi().setResponse(scanVisitorPass, { ...checkedIn, ...overrides }));

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the visitor’s photo', async () => {
  const api = new FakeApi()
    .setResponse(scanVisitorPass, { ...checkedIn, photoUrl: 'https://lintel.example.com/photo' })
    .setResponse(getVisitorPhoto, new ArrayBuffer(3) as never);

  await scanPass(api);

  expect(await screen.findByLabelText('Photo of Yuki Mori')).toBeOnTheScreen();
});

it('shows the window of a pass that is not valid now', async () => {
  const problem: Partial<VisitorScanProblem> = {
    userMessage: 'Pass not valid now',
    visitor: buildVisitor(),
  };

  await scanPass(new FakeApi().setProblem(scanVisitorPass, problem));

  expect(await screen.findByText('Pass not valid now')).toBeOnTheScreen();
  expect(screen.getByText(/3:00 – 4:30 PM/)).toBeOnTheScreen();
});

it('retries an unverified scan under the same id', async () => {
  const api = new FakeApi().setNetworkError(scanVisitorPass);
  await scanPass(api);
  await screen.findByText("Can't verify offline");
  api.setResponse(scanVisitorPass, checkedIn);

  await pressButton('Retry');

  await screen.findByText('Checked in');
  const [first, second] = api.getRequests(scanVisitorPass);
  expect(second?.body).toEqual(first?.body);
});

it('grants nothing for a response that is no verdict', async () => {
  await scanPass(new FakeApi().setResponse(scanVisitorPass, '<html>' as never));

  expect(await screen.findByText('Couldn’t verify')).toBeOnTheScreen();
});

it('accepts a typed code in lower case without the dash', async () => {
  const api = new FakeApi().setResponse(scanVisitorPass, checkedIn);

  await typePassCode(api, 'k7md4qxp');

  await screen.findByText('Checked in');
  expect(api.getRequests(scanVisitorPass)[0]?.body).toMatchObject({
    passCode: 'k7md4qxp',
    gateId: 'gate-main',
  });
});

it('asks for all 8 characters of a typed code', async () => {
  await typePassCode(new FakeApi(), 'K7MD-4');

  expect(await screen.findByText('Enter the 8 characters under their QR code')).toBeOnTheScreen();
});
