import { z } from 'zod';

/** Trimmed text of at most `maxLength` characters. With `requiredMessage` it cannot be empty. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

export function createEmailSchema(requiredMessage: string): z.ZodString {
  return createTextSchema(254, requiredMessage).regex(
    z.regexes.unicodeEmail,
    'Enter an email address like name@company.com',
  );
}

interface NumberSchemaOptions {
  min: number;
  max: number;
  allowsDecimals?: boolean;
}

/** Parses the text of a `NumberField`. Many keypads have a comma as their decimal separator. */
export function createNumberSchema({
  min,
  max,
  allowsDecimals = false,
}: NumberSchemaOptions): z.ZodType<number, string> {
  const message = `Enter a ${allowsDecimals ? 'number' : 'whole number'} from ${min} to ${max}`;
  return z
    .string()
    .trim()
    .regex(allowsDecimals ? /^[+-]?\d*[.,]?\d+$/ : /^[+-]?\d+$/, message)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(min, message).max(max, message));
}

const chosenPersonSchema = z.object({ id: z.string(), fullName: z.string() });

type ChosenPerson = z.infer<typeof chosenPersonSchema>;

/** The value of a `PersonField` that may stay empty. */
export const personSchema = chosenPersonSchema.nullable();

/** The value of a `PersonField` that is required. */
export function createPersonSchema(
  requiredMessage: string,
): z.ZodType<ChosenPerson, ChosenPerson | null> {
  return personSchema.pipe(z.object(chosenPersonSchema.shape, requiredMessage));
}

/** The value of a `WorkWeekField`. */
export const workWeekSchema = z.array(z.number()).min(1, 'Choose at least one day');

/** A field that keeps its text while it is hidden, but is neither validated nor sent. */
export const hiddenFieldSchema = z.string().transform(() => undefined);
