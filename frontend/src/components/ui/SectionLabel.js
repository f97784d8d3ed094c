import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/index.js';
import AppText from './AppText.js';

/** The small upper-case heading above a card. */
export default function SectionLabel({ style, children }) {
  return (
    <AppText role="heading" variant="small" color="onSurfaceVariant" style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, letterSpacing: 0.6, textTransform: 'uppercase' },
});
