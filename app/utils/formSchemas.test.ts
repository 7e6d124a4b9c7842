import { createNumberSchema, createPersonSchema, createTextSchema } from './formSchemas';

it.each([
  ['7.5', 7.5],
  [' 7,5 ', 7.5],
  ['.5', 0.5],
])('parses "%s" as %d', (text, expected) => {
  const schema = createNumberSchema({ min: 0, max: 24, allowsDecimals: true });

  expect(schema.parse(text)).toBe(expected);
});

it.each(['', '0', '25', '1.5', '1e1', 'ten'])('rejects "%s" with the allowed range', (text) => {
  const { error } = createNumberSchema({ min: 1, max: 24 }).safeParse(text);

  expect(error?.issues[0].message).toBe('Enter a whole number from 1 to 24');
});

it('treats required text of only spaces as missing', () => {
  const { error } = createTextSchema(10, 'Enter a name').safeParse('   ');

  expect(error?.issues[0].message).toBe('Enter a name');
});

it('rejects a required person that is null', () => {
  const { error } = createPersonSchema('Choose a host').safeParse(null);

  expect(error?.issues[0].message).toBe('Choose a host');
});
