import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { SIZES, SPACING } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/**
 * A row of an unpadded Card. `value` moves under the title when both do not fit on one line. With `onPress` the
 * row is a button that ends in a chevron. `hasDivider` draws a line above it.
 */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  hasDivider = false,
  ...rowProps
}) {
  const Row = onPress ? TouchableRipple : View;
  const buttonProps = onPress && { role: 'button', onPress };

  return (
    <View>
      {hasDivider && <Divider bold horizontalInset />}
      <Row style={styles.row} {...buttonProps} {...rowProps}>
        <>
          {icon ? <Icon name={icon} /> : leading}
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <AppText variant="row" style={styles.title}>
                {title}
              </AppText>
              {value ? (
                <AppText variant="caption" color="onSurfaceVariant">
                  {value}
                </AppText>
              ) : null}
            </View>
            {subtitle ? (
              <AppText variant="caption" color="onSurfaceVariant">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
          {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" style={styles.chevron} />}
        </>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  chevron: { marginHorizontal: -SPACING.xs },
});
