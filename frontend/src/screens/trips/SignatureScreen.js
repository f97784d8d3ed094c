import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import ErrorBanner from '../../components/ErrorBanner.js';
import Screen from '../../components/Screen.js';
import SignaturePad from '../../components/trips/SignaturePad.js';
import SplitRow from '../../components/trips/SplitRow.js';
import { AppText, Button } from '../../components/ui/index.js';
import { SIGNATURE_LABELS } from '../../constants/tripLabels.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeviceViews } from '../../hooks/useDeviceViews.js';
import { useScreenTrip } from '../../hooks/useScreenTrip.js';
import { useServices } from '../../hooks/useServices.js';
import { MAX_DISPLAY_FONT_SCALE, SPACING } from '../../theme/index.js';

const EMPTY_SIGNATURE = { status: null, path: '' };
const UNSIGNED_STATUSES = ['unable', 'declined'];

export default function SignatureScreen() {
  const trip = useScreenTrip();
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

  // The pad stays outside the scroll view, which would take over its vertical strokes.
  return (
    <Screen title="Signature" trailing={clearButton} footer={footer} isScrollable={false}>
      <View style={styles.body}>
        <AppText variant="row" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {trip.passengerFirstName}, please sign to confirm your ride.
        </AppText>
        <SignaturePad
          ref={padRef}
          path={path}
          placeholder={SIGNATURE_LABELS[status] ?? 'Sign here'}
          onDraw={(command) =>
            setSignature((current) => ({ status: 'signed', path: current.path + command }))
          }
        />
        <ScrollView alwaysBounceVertical={false} style={styles.options}>
          <SplitRow>
            {UNSIGNED_STATUSES.map((option) => (
              <Button
                key={option}
                role="radio"
                aria-checked={option === status}
                variant="tonal"
                size="small"
                icon={option === status ? 'radiobox-marked' : 'radiobox-blank'}
                label={SIGNATURE_LABELS[option]}
                isDisabled={status === 'signed'}
                onPress={() => setSignature({ status: option, path: '' })}
                style={styles.option}
              />
            ))}
          </SplitRow>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  options: { flexGrow: 0 },
  option: { flexGrow: 1, flexShrink: 1 },
});
