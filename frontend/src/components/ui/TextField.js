import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADIUS, SIZES, useAppTheme } from '../../theme/index.js';
import FormField from './FormField.js';

/** A labeled input bound to the react-hook-form field `name`, with its hint or error below it. */
export default function TextField({ control, name, rules, label, hint, isPassword = false, ...inputProps }) {
  const { colors } = useAppTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  const revealButton = (
    <TextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
      forceTextInputFocus={false}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.revealButton}
    />
  );

  return (
    <FormField label={label} hint={hint} error={error}>
      <TextInput
        ref={ref}
        mode="outlined"
        accessibilityLabel={label}
        accessibilityHint={error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={isPassword && !isRevealed}
        right={isPassword && revealButton}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  revealButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.pill },
  outline: { borderRadius: RADIUS.input },
});
