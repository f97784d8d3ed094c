import { useConnectivity } from '../hooks/useConnectivity.js';
import { Button, EmptyState, LoadingState } from './ui/index.js';

/** What a screen shows while its `query` has no data. `subject` names the data, as in "your history". */
export default function QueryStatus({ query, subject }) {
  const { isOffline } = useConnectivity();

  if (!isOffline && !query.isError) {
    return <LoadingState label={`Loading ${subject}…`} />;
  }

  const failure = isOffline
    ? {
        icon: 'cloud-off-outline',
        tone: 'warning',
        title: 'No connection',
        message: `Reconnect to load ${subject}.`,
      }
    : {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: `Could not load ${subject}`,
        message: 'Try again in a moment.',
      };

  return (
    <EmptyState {...failure}>
      <Button variant="tonal" size="small" icon="refresh" label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
