import { useConnectivity } from '../../hooks/useConnectivity.js';
import { Banner } from '../ui/index.js';

/** Says that the data of `query` could not be refreshed. While offline, the offline bar already says why. */
export default function RefreshErrorBanner({ query }) {
  const { isOffline } = useConnectivity();

  if (!query.isRefetchError || isOffline) return null;

  return (
    <Banner tone="warning" title="This may be out of date. Tap to reload." onPress={() => query.refetch()} />
  );
}
