import { useNavigation } from '@react-navigation/native';

import { useAction } from '../hooks/useAction.js';
import ErrorBanner from './ErrorBanner.js';
import { Button, Sheet } from './ui/index.js';

/** Asks before running `onConfirm`. It closes when that succeeds, and shows the error when it fails. */
export default function ConfirmationSheet({
  title,
  confirmLabel,
  confirmVariant = 'dangerFilled',
  cancelLabel,
  onConfirm,
  children,
}) {
  const navigation = useNavigation();
  const confirmation = useAction(onConfirm);
  const closeSheet = () => navigation.goBack();

  async function handleConfirm() {
    const isConfirmed = await confirmation.runAction();
    // A sign-out or a new offer can remove the sheet while `onConfirm` runs.
    if (isConfirmed && navigation.isFocused()) {
      closeSheet();
    }
  }

  const footer = (
    <>
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={handleConfirm}
      />
      <Button variant="tonal" label={cancelLabel} onPress={closeSheet} />
    </>
  );

  return (
    <Sheet title={title} onClose={closeSheet} footer={footer}>
      <ErrorBanner errorCode={confirmation.errorCode} />
      {children}
    </Sheet>
  );
}
