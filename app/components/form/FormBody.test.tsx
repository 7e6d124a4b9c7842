import { zodResolver } from '@hookform/resolvers/zod';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { z } from 'zod';

import { FakeApi } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { updateSite } from '../../api/generated';
import { useScreenForm } from '../../hooks/useScreenForm';
import { spacing } from '../../theme';
import { FormScreen } from './FormScreen';
import { CheckboxField, RadioField, SegmentedField, SwitchField } from './OptionFields';
import { PersonField } from './PersonField';
import { ChoiceField, DateField, SelectField, TimeField } from './PickerFields';
import { TextField } from './TextField';
import { WorkWeekField } from './WorkWeekField';

const FIELD_HEIGHT = 100;
const options = [{ value: 'a', label: 'A' }];
// In the order of the screen.
const defaultValues = {
  date: '',
  time: '',
  select: '',
  choice: '',
  person: null,
  radio: 'a',
  checkbox: [],
  segmented: 'a',
  switch: false,
  workWeek: [],
  text: '',
};
const fieldNames = Object.keys(defaultValues);
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Renders a field of every kind. Validation refuses those in `invalidNames`. */
async function renderForm(invalidNames: string[], api = new FakeApi()) {
  const schema = z.custom<typeof defaultValues>().superRefine((_, context) => {
    for (const name of invalidNames)
      context.addIssue({ code: 'custom', path: [name], message: `Invalid ${name}` });
  });

  function EveryFieldForm() {
    const form = useScreenForm({ resolver: zodResolver(schema), defaultValues });
    const { control } = form;
    return (
      <FormScreen
        title="Form"
        form={form}
        submitLabel="Save"
        onSubmit={() => updateSite({ path: { id: 'site' }, body: {} })}
      >
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Time" />
        <SelectField control={control} name="select" label="Select" options={options} />
        <ChoiceField control={control} name="choice" label="Choice" options={options} />
        <PersonField control={control} name="person" label="Person" />
        <RadioField control={control} name="radio" label="Radio" options={options} />
        <CheckboxField control={control} name="checkbox" label="Checkbox" options={options} />
        <SegmentedField control={control} name="segmented" label="Segmented" options={options} />
        <SwitchField control={control} name="switch" label="Switch" />
        <WorkWeekField control={control} name="workWeek" label="Work week" />
        <TextField control={control} name="text" label="Text" />
      </FormScreen>
    );
  }

  await renderScreen(EveryFieldForm, { api });
}

function getFieldY(name: string) {
  return (fieldNames.indexOf(name) + 1) * FIELD_HEIGHT;
}

async function expectScrollToField(name: string) {
  await waitFor(() =>
    expect(scrollTo).toHaveBeenLastCalledWith({ y: getFieldY(name) - spacing.lg }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  // Jest has no layout, so a view's position follows from the error that it shows.
  jest.mocked(View.prototype.measureLayout).mockImplementation(function (this: View, _, onSuccess) {
    const [view] = screen.UNSAFE_getAllByType(View).filter(({ instance }) => instance === this);
    const name = within(view).getByRole('alert').props.children.replace('Invalid ', '');
    onSuccess(0, getFieldY(name), 0, FIELD_HEIGHT);
  });
});

it.each(fieldNames)('scrolls to an invalid %s field', async (name) => {
  await renderForm([name]);

  await pressButton('Save');

  await expectScrollToField(name);
});

it('scrolls to the topmost of several invalid fields', async () => {
  await renderForm(['text', 'person', 'switch']);

  await pressButton('Save');

  await expectScrollToField('person');
});

it('scrolls to a field that the server refuses', async () => {
  await renderForm(
    [],
    new FakeApi().setProblem(updateSite, { field: 'choice', userMessage: 'Invalid choice' }),
  );

  await pressButton('Save');

  await expectScrollToField('choice');
});

it('scrolls again when the same error stops another submit', async () => {
  await renderForm(['date']);
  await pressButton('Save');
  await expectScrollToField('date');

  await pressButton('Save');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledTimes(2));
});

it('focuses a text field that is the first invalid one', async () => {
  await renderForm(['text']);

  await pressButton('Save');

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
});

it('keeps the keyboard closed when an invalid text field lies below another error', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderForm(['date', 'text']);

  await pressButton('Save');

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});
