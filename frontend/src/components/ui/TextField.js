import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADIUS, SPACING, useAppTheme } from '../../theme/index.js';
import AppText from './AppText.js';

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
    />
  );

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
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
  outline: { borderRadius: RADIUS.input },
});
