import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';

import { SIZES, SPACING, TEXT_STYLES, useAppTheme } from '../../theme/index.js';
import { getInitials } from '../../utils/initials.js';
import { AppText, Card, StatRow, StatTile } from '../ui/index.js';

/** The driver's name, ID and region. */
export default function DriverCard({ driver }) {
  const { colors } = useAppTheme();

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar.Text
          aria-hidden
          size={SIZES.button}
          label={getInitials(driver.displayName)}
          color={colors.onPrimary}
          maxFontSizeMultiplier={1}
          labelStyle={TEXT_STYLES.title}
        />
        <AppText role="heading" variant="title" style={styles.name}>
          {driver.displayName}
        </AppText>
      </View>
      <StatRow>
        <StatTile label="Driver ID" value={driver.id} valueVariant="row" />
        <StatTile label="Region" value={driver.region.name} valueVariant="row" />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long name moves below the avatar, where it has the card's whole width.
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.gap },
  name: { maxWidth: '100%' },
});
