import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText, Card, Icon, SplitRow } from '../ui/index.js';

/** The layout of a trip on Home and in lists. With `onPress`, `linkLabel` names what the card opens. */
export default function TripCard({ title, badge, linkLabel, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <SplitRow>
        <AppText variant="title">{title}</AppText>
        {badge}
      </SplitRow>
      {children}
      {onPress && (
        <>
          <Divider bold />
          <View style={styles.link}>
            <AppText variant="bodyStrong" color="primary" style={styles.linkLabel}>
              {linkLabel}
            </AppText>
            <Icon name="chevron-right" />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
  linkLabel: { flex: 1 },
});
