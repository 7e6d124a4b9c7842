import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import {
  createThemedStyles,
  inputTypography,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const DEBOUNCE_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text after a pause in typing. */
  onSearch: (search: string) => void;
  /** The accessible name. */
  label?: string;
}

export function SearchField({
  placeholder,
  onSearch,
  label = 'Search',
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [text, setText] = useState('');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function changeText(nextText: string): void {
    setText(nextText);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => onSearch(nextText.trim()), DEBOUNCE_DELAY_MS);
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} />
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={changeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label="Clear text"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
  },
}));
