import { Component } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { EmptyState } from './states/EmptyState';

/** After a render error, offers to mount its children again. State above it is untouched. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return (
        <CrashScreen onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

function CrashScreen({ onRestart }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title="Something went wrong"
        message="Nothing you saved is lost. Anything waiting to sync will still be sent."
        actionLabel="Restart Tillbook"
        actionIcon="refresh"
        onAction={onRestart}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
