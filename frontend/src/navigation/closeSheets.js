import { StackActions } from '@react-navigation/native';

import { SHEET_SCREENS } from './screens.js';

/** Closes the sheets on top of the stack. iOS presents any screen that is opened above a sheet as a modal. */
export function closeSheets(navigation) {
  const { index, routes } = navigation.getState();
  const sheetCount = index - routes.findLastIndex((route) => !(route.name in SHEET_SCREENS));
  if (sheetCount > 0) {
    navigation.dispatch(StackActions.pop(sheetCount));
  }
}
