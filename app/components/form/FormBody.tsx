import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard, View, type ScrollView } from 'react-native';

import { spacing } from '../../theme';

interface InvalidField {
  frame: View;
  /** The form value of the text input inside `frame`, if there is one. */
  inputName: string | undefined;
}

/** Each `FieldFrame` is in this set while it shows an error. Null outside a `FormBody`. */
export const InvalidFieldsContext = createContext<Set<InvalidField> | null>(null);

interface FormBodyProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The scroll view whose first child is this body. */
  scrollViewRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The fields of a form. After a failed submit it brings the topmost invalid one into view. */
export function FormBody<Values extends FieldValues, Output>({
  form,
  scrollViewRef,
  children,
}: FormBodyProps<Values, Output>): ReactElement {
  const bodyRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<InvalidField>());
  const { submitCount } = useFormState({ control: form.control });

  const revealFirstError = useEffectEvent(async () => {
    if (!bodyRef.current) return;
    const field = await findTopmostField([...invalidFields], bodyRef.current);
    if (!field) return;
    // The offset keeps the top of a card in view with its first field.
    scrollViewRef.current?.scrollTo({ y: Math.max(0, field.y - spacing.lg) });
    if (field.inputName) form.setFocus(field.inputName as FieldPath<Values>);
    else Keyboard.dismiss();
  });

  // `submitCount` changes after the server's answer, and the fields' effects run before this one.
  useEffect(() => {
    if (submitCount > 0) void revealFirstError();
  }, [submitCount]);

  return (
    <View ref={bodyRef} style={{ gap: spacing.md }}>
      <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
    </View>
  );
}

/** Measures, since a field can mount or become invalid later than one below it. */
async function findTopmostField(
  fields: InvalidField[],
  body: View,
): Promise<(InvalidField & { y: number }) | undefined> {
  const measuredFields = await Promise.all(
    fields.map(async (field) => ({ ...field, y: await measureY(field.frame, body) })),
  );
  return measuredFields.sort((first, second) => first.y - second.y)[0];
}

function measureY(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_x, y) => resolve(y)));
}
