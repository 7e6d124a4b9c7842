import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InvalidFieldsContext } from './FormBody';

/** Fits "Wed, 28 May" and the field's icon at the default text size. */
const MIN_FIELD_WIDTH = 138;

/** The props that bind a field to a react-hook-form value. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Shares the width of a `FieldRow` equally with its siblings. */
  fill?: boolean;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  fill?: boolean;
  /** The form value of the text input among `children`, which a failed submit focuses. */
  inputName?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  fill,
  inputName,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const frameRef = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  useAnnouncement(error);

  useEffect(() => {
    if (!error || !invalidFields || !frameRef.current) return;
    const field = { frame: frameRef.current, inputName };
    invalidFields.add(field);
    return () => void invalidFields.delete(field);
  }, [error, invalidFields, inputName]);

  return (
    <View ref={frameRef} style={[styles.frame, fill && [styles.fill, { flexBasis }]]}>
      {label ? <Text variant="captionStrong">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Puts fields that have `fill` side by side, or stacks them where their values would wrap. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

interface FieldBoxProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({ hasError, isFocused, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

interface FieldValueProps {
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  hasError?: boolean;
}

/** The closed state of a field that opens a picker or a sheet. */
export function FieldValue({
  text,
  placeholder = 'Choose',
  icon,
  hasError,
}: FieldValueProps): ReactElement {
  return (
    <FieldBox hasError={hasError}>
      <Text color={text ? 'text' : 'textSecondary'} style={useStyles().value}>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </FieldBox>
  );
}

interface FieldButtonProps extends Omit<FieldFrameProps, 'inputName' | 'children'> {
  label: string;
  text: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A labelled field that opens a sheet. */
export function FieldButton({
  text,
  placeholder,
  onPress,
  ...frameProps
}: FieldButtonProps): ReactElement {
  function openSheet(): void {
    // Otherwise the keyboard returns when the sheet closes, and scrolls back to its text field.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable aria-label={frameProps.label} accessibilityValue={{ text }} onPress={openSheet}>
        <FieldValue
          text={text}
          placeholder={placeholder}
          icon="chevron-forward"
          hasError={Boolean(frameProps.error)}
        />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: 6 },
  fill: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.info, boxShadow: `0 0 0 3px ${colors.infoTint}` },
  invalid: { borderColor: colors.danger, boxShadow: [] },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
