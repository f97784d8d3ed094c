import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';
import { Banner, Button } from '../ui/index.js';

/** The end of the shift list. Scrolling loads the next page of `query`; the button retries a failed one. */
export default function NextPageButton({ query }) {
  if (!query.hasNextPage) return null;

  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError && <Banner title="Could not load older shifts. Try again." />}
      <Button
        variant="tonal"
        label="Show older shifts"
        isLoading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.gap, paddingTop: SPACING.gap },
});
