import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import {
  MAX_CONTROL_FONT_SCALE,
  PROMINENT_TONES,
  RADIUS,
  SIZES,
  SPACING,
  TONES,
  useAppTheme,
} from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const TONE_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/**
 * A notice in one of TONES, with either `onPress` or `onDismiss`. Screen readers say `announcement` whenever it
 * changes, so a banner whose title holds a running count passes a constant one. `isProminent` selects
 * PROMINENT_TONES and a larger title.
 */
export default function Banner({
  title,
  message,
  tone = 'error',
  icon = TONE_ICONS[tone],
  announcement = title,
  isProminent = false,
  onPress,
  onDismiss,
}) {
  const { colors } = useAppTheme();
  const { foreground, background } = isProminent ? PROMINENT_TONES[tone] : TONES[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];

  useAnnouncement(announcement);

  const content = (
    <>
      <Icon name={icon} size={20} color={foreground} style={message ? styles.topIcon : undefined} />
      <View style={styles.text}>
        <AppText role="alert" variant={isProminent ? 'row' : 'label'} {...textProps}>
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
          variant="plain"
          icon="close"
          label="Dismiss"
          color={foreground}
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
  topIcon: { alignSelf: 'flex-start', marginTop: 10 },
  text: { flex: 1, paddingVertical: 10 },
  // The top of a tall banner is the only part that is in view without scrolling.
  dismissButton: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginRight: -SPACING.gap },
});
