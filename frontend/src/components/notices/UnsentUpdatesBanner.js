import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { formatCount } from '../../utils/formatCount.js';
import { Banner } from '../ui/index.js';

/** Counts the waiting and failed updates, and shows nothing when there are none. */
export default function UnsentUpdatesBanner({ message }) {
  const { waitingCount, failedCount } = useSyncStatus();
  const unsentCount = waitingCount + failedCount;

  if (unsentCount === 0) {
    return null;
  }
  return (
    <Banner tone="warning" title={`${formatCount(unsentCount, 'update')} not sent yet`} message={message} />
  );
}
