import { useConnectivity } from '../../hooks/useConnectivity.js';
import ErrorBanner from '../ErrorBanner.js';
import { Banner } from '../ui/index.js';

/** The error of a signed-out form. A network failure shows as "No connection", which clears by itself. */
export default function AuthErrorBanner({ errorCode }) {
  const { isOffline } = useConnectivity();

  return (
    <>
      {errorCode !== 'network-unavailable' && <ErrorBanner errorCode={errorCode} />}
      {isOffline && <Banner tone="warning" icon="cloud-off-outline" title="No connection" />}
    </>
  );
}
