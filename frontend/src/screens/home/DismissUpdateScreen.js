import ConfirmationSheet from '../../components/ConfirmationSheet.js';
import UpdateRow from '../../components/home/UpdateRow.js';
import { AppText, Card } from '../../components/ui/index.js';
import { useServices } from '../../hooks/useServices.js';

export default function DismissUpdateScreen({ route }) {
  const { update } = route.params;
  const { sync } = useServices();

  return (
    <ConfirmationSheet
      title="Dismiss this update?"
      confirmLabel="Dismiss update"
      cancelLabel="Keep it"
      onConfirm={() => sync.dismissUpdate(update.key)}
    >
      <Card isPadded={false}>
        <UpdateRow update={update} />
      </Card>
      <AppText variant="bodyLarge">
        It will be deleted from this phone, and dispatch will not receive it. If it matters, call dispatch
        first.
      </AppText>
    </ConfirmationSheet>
  );
}
