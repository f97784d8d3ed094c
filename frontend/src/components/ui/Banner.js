import { StyleSheet, View } from 'react-native';
import { IconButton, TouchableRipple } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SIZES, SPACING, TONES, useAppTheme } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const TONE_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/**
 * A notice in one of TONES, with either `onPress` or `onDismiss`. Screen readers say `announcement` whenever it
 * changes, so a banner whose title holds a running count passes a constant one.
 */
export default function Banner({
  title,
  message,
  tone = 'error',
  icon = TONE_ICONS[tone],
  announcement = title,
  onPress,
  onDismiss,
}) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];

  useAnnouncement(announcement);

  const content = (
    <>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.text}>
        <AppText role="alert" variant="label" {...textProps}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" {...textProps}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          accessibilityLabel="Dismiss"
          iconColor={colors[foreground]}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </>
  );

  if (onPress) {
    return (
      <TouchableRipple
        borderless
        role="button"
        accessibilityLabel={title}
        accessibilityHint={message}
        onPress={onPress}
        style={bannerStyle}
      >
        {content}
      </TouchableRipple>
    );
  }
  return <View style={bannerStyle}>{content}</View>;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.banner,
  },
  text: { flex: 1, paddingVertical: 10 },
  dismissButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: 0,
    marginRight: -SPACING.gap,
  },
});
