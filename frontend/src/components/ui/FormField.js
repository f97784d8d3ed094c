import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';
import AppText from './AppText.js';

/** The label above an input, and below it the react-hook-form `error` or else the `hint`. */
export default function FormField({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
      {error && (
        <AppText role="alert" aria-live="polite" variant="label" color="error">
          {error.message}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
