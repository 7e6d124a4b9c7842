import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '../../components';
import { createThemedStyles, FIXED_BOX_FONT_SCALE, radii } from '../../theme';
import { extractDigits } from '../../utils/digits';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so paste, autofill and screen readers see one field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  activeBox: { borderWidth: 2, borderColor: colors.info },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent, fontSize: 16 },
}));
