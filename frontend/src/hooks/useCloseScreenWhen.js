import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes the calling screen from the stack once `shouldClose` is true. Screens above it stay open. */
export function useCloseScreenWhen(shouldClose) {
  const navigation = useNavigation();

  useEffect(() => {
    if (shouldClose) {
      // Without `target`, the action pops the top screen, which may hold a message draft.
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
    }
  }, [navigation, shouldClose]);
}
