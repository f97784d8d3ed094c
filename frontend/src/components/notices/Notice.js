import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';
import { Banner } from '../ui/index.js';

/** A Banner in ScreenNotices. It has its own margins, so that the area takes no height when it is empty. */
export default function Notice(bannerProps) {
  return (
    <View style={styles.notice}>
      <Banner {...bannerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
