import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { updateSite } from '../../api/generated';
import { useScreenForm } from '../../hooks/useScreenForm';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

function RenameForm() {
  const form = useScreenForm({ defaultValues: { name: '' } });
  return (
    <FormScreen
      title="Rename"
      form={form}
      submitLabel="Save"
      onSubmit={(body) => updateSite({ path: { id: 'site' }, body })}
    >
      <TextField control={form.control} name="name" label="Name" />
    </FormScreen>
  );
}

async function renderFilledForm(api = new FakeApi().setResponse(updateSite, buildSite())) {
  const phone = await renderScreen(RenameForm, { api });
  await fillField('Name', 'Depot');
  return phone;
}

it('closes without a question after a save', async () => {
  const { isClosed } = await renderFilledForm();

  await pressButton('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
});

it('disables the button while the request runs', async () => {
  await renderFilledForm(new FakeApi().setResponse(updateSite, () => new Promise(() => undefined)));

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the input after a network failure', async () => {
  await renderFilledForm(new FakeApi().setNetworkError(updateSite));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot');
});

it('shows a refusal at its field until the field changes', async () => {
  await renderFilledForm(
    new FakeApi().setProblem(updateSite, { field: 'name', userMessage: 'Name is taken' }),
  );
  await pressButton('Save');
  await screen.findByText('Name is taken');

  await fillField('Name', 'Depot 2');

  expect(screen.queryByText('Name is taken')).toBeNull();
});

it('closes an untouched form without a question', async () => {
  const { isClosed } = await renderScreen(RenameForm);

  await pressButton('Back');

  expect(isClosed()).toBe(true);
});

it('stays open when the user keeps editing', async () => {
  const { isClosed } = await renderFilledForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(isClosed()).toBe(false);
});

it('closes when the user discards the input', async () => {
  const { isClosed } = await renderFilledForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(isClosed()).toBe(true);
});

it.each([
  ['a field', { field: 'name', userMessage: 'Name is too long' }],
  ['the form', { userMessage: 'This site is archived' }],
])('announces a refusal of %s to screen readers', async (_, problem) => {
  await renderFilledForm(new FakeApi().setProblem(updateSite, problem));

  await pressButton('Save');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(problem.userMessage),
  );
});
