import ConfirmationSheet from '../../components/ConfirmationSheet.js';
import { AppText, Card, IconTile, ListRow } from '../../components/ui/index.js';
import { useServices } from '../../hooks/useServices.js';

export default function DeletionRequestScreen() {
  const { account } = useServices();

  return (
    <ConfirmationSheet
      title="Delete your account?"
      confirmLabel="Send request"
      cancelLabel="Keep my account"
      onConfirm={account.requestDeletion}
    >
      <AppText variant="bodyLarge">
        Once dispatch confirms, you can no longer sign in. This cannot be undone.
      </AppText>
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile icon="trash-can-outline" tone="error" />}
          title="Erased"
          subtitle="Your name, username, e-mail, password, messages, and locations outside trips."
        />
        <ListRow
          hasDivider
          leading={<IconTile icon="archive-outline" tone="neutral" />}
          title="Kept"
          subtitle="Trip records under your driver ID, which audits require."
        />
      </Card>
    </ConfirmationSheet>
  );
}
