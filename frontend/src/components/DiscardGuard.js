import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { AppText, Button, Sheet } from './ui/index.js';

/** Asks before the screen closes while `hasUnsavedInput` is true. */
export default function DiscardGuard({ hasUnsavedInput, message = 'What you typed here will be lost.' }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // A Modal would cover a trip offer that opens above this screen.
  if (!blockedAction || !isFocused) {
    return null;
  }

  const closeSheet = () => setBlockedAction(null);

  function discardInput() {
    closeSheet();
    navigation.dispatch(blockedAction);
  }

  const footer = (
    <>
      <Button label="Keep editing" onPress={closeSheet} />
      <Button variant="danger" label="Discard" onPress={discardInput} />
    </>
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={closeSheet}>
      <Sheet title="Leave this screen?" onClose={closeSheet} footer={footer}>
        <AppText variant="bodyLarge">{message}</AppText>
      </Sheet>
    </Modal>
  );
}
