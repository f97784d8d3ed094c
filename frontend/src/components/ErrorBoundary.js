import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING, useAppTheme } from '../theme/index.js';
import { Button, EmptyState } from './ui/index.js';

function ErrorFallback({ onReload }) {
  const { colors } = useAppTheme();

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="This screen stopped working"
          message="Your shift and trip records are safe. If you are online, dispatch can still see you."
        />
      </ScrollView>
      <Button icon="refresh" label="Reload screen" onPress={onReload} style={styles.button} />
    </SafeAreaView>
  );
}

/** Offers a reload after a render error. The services live outside React, so tracking and uploads continue. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onReload={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  button: { margin: SPACING.gutter },
});
