import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/index.js';
import { AppText, Card, SectionLabel } from '../ui/index.js';

/** Dispatch's notes in full, or nothing when there are none. */
export default function NotesCard({ notes }) {
  if (!notes) return null;

  return (
    <Card style={styles.card}>
      <SectionLabel style={styles.label}>Notes</SectionLabel>
      <AppText variant="bodyLarge">{notes}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  label: { marginTop: 0 },
});
