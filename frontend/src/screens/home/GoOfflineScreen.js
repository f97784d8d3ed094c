import ConfirmationSheet from '../../components/ConfirmationSheet.js';
import UnsentUpdatesBanner from '../../components/notices/UnsentUpdatesBanner.js';
import { AppText } from '../../components/ui/index.js';
import { useServices } from '../../hooks/useServices.js';

export default function GoOfflineScreen() {
  const { shifts } = useServices();

  return (
    <ConfirmationSheet
      title="End your shift?"
      confirmLabel="End shift"
      cancelLabel="Stay online"
      onConfirm={shifts.goOffline}
    >
      <UnsentUpdatesBanner />
      <AppText variant="bodyLarge">
        Your work is saved on this phone. Open Curbline when you have a signal, so that dispatch receives it.
      </AppText>
    </ConfirmationSheet>
  );
}
