import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import NextPageButton from '../../components/history/NextPageButton.js';
import RefreshErrorBanner from '../../components/history/RefreshErrorBanner.js';
import ShiftRow from '../../components/history/ShiftRow.js';
import QueryStatus from '../../components/QueryStatus.js';
import TabScreen from '../../components/TabScreen.js';
import { AppText, EmptyState } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useShifts } from '../../hooks/useShifts.js';
import { SIZES, SPACING } from '../../theme/index.js';
import { formatMonth } from '../../utils/formatDate.js';
import { buildSectionRows } from '../../utils/sections.js';

// By default the list keeps its position when a row is added above, which would hide a new shift.
const SCROLL_OPTIONS = { disabled: true };

const renderRow = ({ item: row }) => <ShiftRow shift={row.item} isFirst={row.isFirst} isLast={row.isLast} />;

export default function HistoryScreen() {
  const query = useShifts();
  const { timeZone } = useRegion();
  const refresh = useAction(() => query.refetch());
  const rows = buildSectionRows(query.shifts, (shift) => formatMonth(shift.startedAt, timeZone));

  // The list reports its end again after each render, so a failed page would be requested in a loop.
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  }

  const heading = (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        History
      </AppText>
      <RefreshErrorBanner query={query} />
    </View>
  );

  if (rows.length === 0) {
    return (
      <TabScreen onRefresh={refresh.runAction}>
        {heading}
        {query.data ? (
          <EmptyState
            icon="history"
            title="No completed trips yet."
            message="Go online from Home. Your shifts and trips will be listed here."
          />
        ) : (
          <QueryStatus query={query} subject="your history" />
        )}
      </TabScreen>
    );
  }

  return (
    <TabScreen isScrollable={false}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.item.id}
        ListHeaderComponent={heading}
        ListFooterComponent={<NextPageButton query={query} />}
        onEndReached={loadNextPage}
        refreshing={refresh.isPending}
        onRefresh={refresh.runAction}
        maintainVisibleContentPosition={SCROLL_OPTIONS}
        contentContainerStyle={styles.list}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.gap },
  list: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SIZES.tabBarOverlap + SPACING.gap,
  },
});
