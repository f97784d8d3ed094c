import { Picker } from '@react-native-picker/picker';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { REASON_LABELS } from '../../constants/tripLabels.js';
import { RADIUS, SIZES, SPACING, TEXT_STYLES, useAppTheme } from '../../theme/index.js';
import { FormField } from '../ui/index.js';

/** A required choice among the codes `reasons`, bound to the react-hook-form field `reason`. */
export default function ReasonPicker({ control, reasons }) {
  const { colors } = useAppTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'reason', rules: { required: 'Choose a reason first.' } });
  const colorStyle = { color: colors.onSurface, backgroundColor: colors.surface };

  return (
    <FormField label="Reason" error={error}>
      <View style={[styles.outline, { borderColor: error ? colors.error : colors.outline }]}>
        <Picker
          accessibilityLabel="Reason"
          prompt="Reason"
          selectedValue={value}
          onValueChange={(reason) => onChange(reason)}
          dropdownIconColor={colors.onSurface}
          style={[styles.picker, colorStyle]}
          itemStyle={colorStyle}
        >
          <Picker.Item label="Choose a reason" value="" />
          {reasons.map((reason) => (
            <Picker.Item key={reason} label={REASON_LABELS[reason]} value={reason} />
          ))}
        </Picker>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  outline: { overflow: 'hidden', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.input, borderWidth: 1 },
  picker: { ...TEXT_STYLES.bodyLarge, minHeight: SIZES.button, borderWidth: 0 },
});
