import ConfirmationSheet from '../../components/ConfirmationSheet.js';
import UnsentUpdatesBanner from '../../components/notices/UnsentUpdatesBanner.js';
import { AppText } from '../../components/ui/index.js';
import { useServices } from '../../hooks/useServices.js';

export default function SignOutScreen() {
  const { auth } = useServices();

  return (
    <ConfirmationSheet
      title="Sign out of Curbline?"
      confirmLabel="Yes, sign out"
      confirmVariant="primary"
      cancelLabel="Stay signed in"
      onConfirm={auth.signOut}
    >
      <UnsentUpdatesBanner message="Unsent updates reach dispatch only after you sign in again on this phone." />
      <AppText variant="bodyLarge">You will need your password and a connection to sign in again.</AppText>
    </ConfirmationSheet>
  );
}
