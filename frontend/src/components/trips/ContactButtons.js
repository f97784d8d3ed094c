import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useServices } from '../../hooks/useServices.js';
import ErrorBanner from '../ErrorBanner.js';
import MessagesButton from '../messages/MessagesButton.js';
import { AppText, Button, SplitRow } from '../ui/index.js';

/** The two ways to reach someone about `trip`. */
export default function ContactButtons({ trip }) {
  const { links } = useServices();
  const { dispatchPhone } = useRegion();
  const call = useAction(() => links.dialPhone(dispatchPhone));

  return (
    <>
      <SplitRow>
        <Button
          variant="tonal"
          size="small"
          icon="phone-outline"
          label="Call dispatch"
          isDisabled={!dispatchPhone}
          onPress={call.runAction}
          style={styles.button}
        />
        <MessagesButton trip={trip} size="small" style={styles.button} />
      </SplitRow>
      {!dispatchPhone && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          Dispatch has not set a phone number. Use Messages.
        </AppText>
      )}
      <ErrorBanner errorCode={call.errorCode} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minWidth: '48%', paddingHorizontal: 6 },
});
