import ErrorBanner from '../../components/ErrorBanner.js';
import CoordinatesCard from '../../components/home/CoordinatesCard.js';
import { Button, Sheet } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useServices } from '../../hooks/useServices.js';

export default function EmergencyScreen({ navigation }) {
  const { links } = useServices();
  const { dispatchPhone, emergencyNumbers } = useRegion();
  const phoneCall = useAction(links.dialPhone);

  const footer = (
    <>
      {emergencyNumbers.map(({ label, phone }) => (
        <Button
          key={label}
          variant="dangerFilled"
          size="large"
          icon="phone"
          label={`Call ${phone}`}
          caption={label}
          onPress={() => phoneCall.runAction(phone)}
        />
      ))}
      {dispatchPhone && (
        <Button
          variant="tonal"
          icon="headset"
          label="Call dispatch"
          onPress={() => phoneCall.runAction(dispatchPhone)}
        />
      )}
    </>
  );

  return (
    <Sheet title="Emergency" onClose={() => navigation.goBack()} footer={footer}>
      <ErrorBanner errorCode={phoneCall.errorCode} />
      <CoordinatesCard />
    </Sheet>
  );
}
