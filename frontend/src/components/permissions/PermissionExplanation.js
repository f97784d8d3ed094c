import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsShortWindow } from '../../hooks/useIsShortWindow.js';
import { RADIUS, SPACING, TONES, useAppTheme } from '../../theme/index.js';
import { AppText, Icon } from '../ui/index.js';

/** A heading, its explanation and any `instructions`, below an illustration when the window has room for one. */
export default function PermissionExplanation({ icon, tone, title, message, instructions }) {
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  const { foreground, background } = TONES[tone];

  useAnnouncement(title);

  return (
    <>
      {!isShortWindow && (
        <View style={[styles.illustration, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={64} color={foreground} />
        </View>
      )}
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {instructions && <AppText variant="bodyStrong">{instructions}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    maxHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
