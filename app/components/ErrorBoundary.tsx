import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { EmptyState } from './States';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Lintel ran into a problem. Punches saved on this phone are safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that throws while rendering with an error screen that can remount it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
