import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  fontFamilies,
  inputTypography,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../Text';
import { FieldBox, FieldFrame, type FieldProps } from './Field';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
  /** Bold, spaced characters, for a plate or a code. */
  emphasized?: boolean;
  /** Shown at the end of the box. */
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  fill,
  emphasized,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      fill={fill}
      inputName={name}
      error={fieldState.error?.message}
    >
      <FieldBox isFocused={isFocused} hasError={fieldState.invalid}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS moves a multiline input above the keyboard only if the input itself cannot scroll.
          scrollEnabled={inputProps.numberOfLines !== undefined}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            emphasized && value !== '' && styles.emphasized,
          ]}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

interface NumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  unit?: string;
  allowsDecimals?: boolean;
}

/** Holds the typed text. Parse it with `createNumberSchema`. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  allowsDecimals = false,
  ...props
}: NumberFieldProps<Values, Output>): ReactElement {
  return (
    <TextField
      keyboardType={allowsDecimals ? 'decimal-pad' : 'number-pad'}
      trailing={unit ? <Text color="textSecondary">{unit}</Text> : null}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: 0,
    color: colors.text,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  emphasized: { fontFamily: fontFamilies.bold, fontSize: 17, letterSpacing: 1 },
}));
