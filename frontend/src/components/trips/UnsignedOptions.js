import { StyleSheet, View } from 'react-native';

import { SIGNATURE_LABELS } from '../../constants/tripLabels.js';
import { SPACING } from '../../theme/index.js';
import { Button } from '../ui/index.js';

const UNSIGNED_STATUSES = ['unable', 'declined'];

/** The choices that replace a signature. They are disabled once there is one, so a stray tap cannot erase it. */
export default function UnsignedOptions({ signatureStatus, onSelect }) {
  return (
    <View role="radiogroup" style={styles.row}>
      {UNSIGNED_STATUSES.map((status) => (
        <Button
          key={status}
          role="radio"
          aria-checked={status === signatureStatus}
          variant={status === signatureStatus ? 'primary' : 'tonal'}
          size="small"
          label={SIGNATURE_LABELS[status]}
          isDisabled={signatureStatus === 'signed'}
          onPress={() => onSelect(status)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1, paddingHorizontal: SPACING.xs },
});
