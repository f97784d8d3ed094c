import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { SPACING } from '../../theme/index.js';
import AppText from './AppText.js';

function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="label" color="error">
      {message}
    </AppText>
  );
}

/** The label above an input, and below it the react-hook-form `error` or else the `hint`. */
export default function FormField({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
      {error && <FieldError message={error.message} />}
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
