import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes the calling screen from the stack once `shouldClose` is true. Screens above it stay open. */
export function useCloseScreenWhen(shouldClose) {
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  useEffect(() => {
    const stack = navigation.getState();
    // Another screen's effect can remove this screen first.
    if (shouldClose && stack.routes.some((route) => route.key === routeKey)) {
      // Without `target`, the action pops the top screen, which may hold a message draft.
      navigation.dispatch({ ...StackActions.pop(), target: stack.key });
    }
  }, [navigation, routeKey, shouldClose]);
}
