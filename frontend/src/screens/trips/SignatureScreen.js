import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DiscardGuard from '../../components/DiscardGuard.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Screen from '../../components/Screen.js';
import SignaturePad from '../../components/trips/SignaturePad.js';
import SignatureStatement from '../../components/trips/SignatureStatement.js';
import UnsignedOptions from '../../components/trips/UnsignedOptions.js';
import { Button } from '../../components/ui/index.js';
import { SIGNATURE_LABELS } from '../../constants/tripLabels.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/index.js';

const EMPTY_SIGNATURE = { status: null, path: '' };

export default function SignatureScreen() {
  const trip = useScreenTrip();
  const { activeTrip } = useDriverState();
  const { trips, haptics } = useServices();
  const { captureViewAsPng } = useDeviceViews();
  const padRef = useRef(null);
  const [{ status, path }, setSignature] = useState(EMPTY_SIGNATURE);

  const completion = useAction(async () => {
    const signatureUri = status === 'signed' ? await captureViewAsPng(padRef) : undefined;
    await trips.recordEvent(trip, 'completed', { signatureStatus: status, signatureUri });
    haptics.playSuccess();
  });

  if (!trip) return null;

  const clearButton = (
    <Button
      variant="text"
      size="small"
      label="Clear"
      isDisabled={!status || completion.isPending}
      onPress={() => setSignature(EMPTY_SIGNATURE)}
      style={styles.clearButton}
    />
  );
  const footer = (
    <>
      <ErrorBanner errorCode={completion.errorCode} />
      <Button
        size="large"
        label="Save and complete"
        isDisabled={!status}
        isLoading={completion.isPending}
        onPress={completion.runAction}
      />
    </>
  );

  // A scrolling body would take over the vertical strokes on the pad.
  return (
    <Screen title="Signature" trailing={clearButton} footer={footer} isScrollable={false}>
      <View style={styles.body}>
        <SignatureStatement trip={trip} />
        <SignaturePad
          ref={padRef}
          path={path}
          placeholder={SIGNATURE_LABELS[status] ?? 'Please sign here'}
          onDraw={(command) =>
            setSignature((current) => ({ status: 'signed', path: current.path + command }))
          }
        />
        <UnsignedOptions
          signatureStatus={status}
          onSelect={(option) => setSignature({ status: option, path: '' })}
        />
      </View>
      <DiscardGuard hasUnsavedInput={Boolean(path && activeTrip)} message="The signature will be lost." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearButton: { paddingHorizontal: 6 },
  body: {
    flex: 1,
    overflow: 'hidden',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
  },
});
