import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column, Logo, Text } from '../../components';
import { createThemedStyles, spacing } from '../../theme';

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  /** Replaces the logo. */
  icon?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  title,
  description,
  icon = <Logo />,
  footer,
  children,
}: SignInLayoutProps): ReactElement {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column align="flex-start">{icon}</Column>
        <Column>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {typeof description === 'string' ? (
            <Text color="textSecondary">{description}</Text>
          ) : (
            description
          )}
        </Column>
        <Column gap="lg">{children}</Column>
        {footer && <Column style={styles.footer}>{footer}</Column>}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.xl, paddingTop: 56 },
  title: { fontSize: 28, lineHeight: 34 },
  footer: { marginTop: 'auto' },
}));
