import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { clearSelection } from '../store/mapViewStore.js';

export const navigationRef = createNavigationContainerRef();

/** Closes whatever lies over the map. */
export function returnToMap() {
  clearSelection();
  if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.dispatch(StackActions.popToTop());
  }
}
