import FailedUpdateCard from '../../components/home/FailedUpdateCard.js';
import UpdateRow from '../../components/home/UpdateRow.js';
import Screen from '../../components/Screen.js';
import { AppText, Card, EmptyState, SectionLabel } from '../../components/ui/index.js';
import { usePendingUpdates } from '../../hooks/usePendingUpdates.js';
import { useServices } from '../../hooks/useServices.js';

export default function PendingUpdatesScreen() {
  const { sync } = useServices();
  const updates = usePendingUpdates();
  const failedUpdates = updates.filter((update) => update.isFailed);
  const waitingUpdates = updates.filter((update) => !update.isFailed);

  return (
    <Screen title="Updates" onRefresh={sync.refresh}>
      {updates.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title="Nothing is waiting"
          message="Anything you record without a connection appears here until it is sent."
        />
      )}
      {failedUpdates.length > 0 && <SectionLabel>Could not be sent</SectionLabel>}
      {failedUpdates.map((update) => (
        <FailedUpdateCard key={update.key} update={update} />
      ))}
      {waitingUpdates.length > 0 && (
        <>
          <SectionLabel>Waiting to send</SectionLabel>
          <AppText color="onSurfaceVariant">
            Keep working. These are saved on this phone and go to dispatch as soon as there is a connection.
          </AppText>
          <Card isPadded={false}>
            {waitingUpdates.map((update, index) => (
              <UpdateRow key={update.key} update={update} hasDivider={index > 0} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
