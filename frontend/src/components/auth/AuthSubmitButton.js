import { useConnectivity } from '../../hooks/useConnectivity.js';
import ErrorBanner from '../ErrorBanner.js';
import { Banner, Button } from '../ui/index.js';

/**
 * The submit button of a signed-out form, under the form's error. A network failure shows as "No connection"
 * and disables the button until the server is reachable again.
 */
export default function AuthSubmitButton({ errorCode, ...buttonProps }) {
  const { isOffline } = useConnectivity();

  return (
    <>
      {errorCode !== 'network-unavailable' && <ErrorBanner errorCode={errorCode} />}
      {isOffline && <Banner tone="warning" icon="cloud-off-outline" title="No connection" />}
      <Button isDisabled={isOffline} {...buttonProps} />
    </>
  );
}
