import { ROUTES } from '../constants/routes.js';
import AccountScreen from '../screens/account/AccountScreen.js';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen.js';
import DeletionRequestScreen from '../screens/account/DeletionRequestScreen.js';
import NavigationAppScreen from '../screens/account/NavigationAppScreen.js';
import SignOutScreen from '../screens/account/SignOutScreen.js';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen.js';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen.js';
import SignInScreen from '../screens/auth/SignInScreen.js';
import HistoryScreen from '../screens/history/HistoryScreen.js';
import ShiftTripsScreen from '../screens/history/ShiftTripsScreen.js';
import TripDetailScreen from '../screens/history/TripDetailScreen.js';
import DismissUpdateScreen from '../screens/home/DismissUpdateScreen.js';
import EmergencyScreen from '../screens/home/EmergencyScreen.js';
import GoOfflineScreen from '../screens/home/GoOfflineScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import PendingUpdatesScreen from '../screens/home/PendingUpdatesScreen.js';
import MessagesScreen from '../screens/messages/MessagesScreen.js';
import PermissionsScreen from '../screens/permissions/PermissionsScreen.js';
import ActiveTripScreen from '../screens/trips/ActiveTripScreen.js';
import NoShowScreen from '../screens/trips/NoShowScreen.js';
import ScheduleScreen from '../screens/trips/ScheduleScreen.js';
import SignatureScreen from '../screens/trips/SignatureScreen.js';
import TripMenuScreen from '../screens/trips/TripMenuScreen.js';
import TripOfferScreen from '../screens/trips/TripOfferScreen.js';
import TripReasonScreen from '../screens/trips/TripReasonScreen.js';

export const SIGNED_OUT_SCREENS = {
  [ROUTES.SIGN_IN]: SignInScreen,
  [ROUTES.FORGOT_PASSWORD]: ForgotPasswordScreen,
  [ROUTES.RESET_PASSWORD]: ResetPasswordScreen,
};

export const TAB_SCREENS = {
  [ROUTES.HOME]: HomeScreen,
  [ROUTES.HISTORY]: HistoryScreen,
  [ROUTES.ACCOUNT]: AccountScreen,
};

export const PUSHED_SCREENS = {
  [ROUTES.PERMISSIONS]: PermissionsScreen,
  [ROUTES.PENDING_UPDATES]: PendingUpdatesScreen,
  [ROUTES.ACTIVE_TRIP]: ActiveTripScreen,
  [ROUTES.SIGNATURE]: SignatureScreen,
  [ROUTES.SCHEDULE]: ScheduleScreen,
  [ROUTES.MESSAGES]: MessagesScreen,
  [ROUTES.SHIFT_TRIPS]: ShiftTripsScreen,
  [ROUTES.TRIP_DETAIL]: TripDetailScreen,
  [ROUTES.CHANGE_PASSWORD]: ChangePasswordScreen,
};

export const SHEET_SCREENS = {
  [ROUTES.TRIP_OFFER]: TripOfferScreen,
  [ROUTES.TRIP_REASON]: TripReasonScreen,
  [ROUTES.TRIP_MENU]: TripMenuScreen,
  [ROUTES.NO_SHOW]: NoShowScreen,
  [ROUTES.EMERGENCY]: EmergencyScreen,
  [ROUTES.GO_OFFLINE]: GoOfflineScreen,
  [ROUTES.DISMISS_UPDATE]: DismissUpdateScreen,
  [ROUTES.NAVIGATION_APP]: NavigationAppScreen,
  [ROUTES.SIGN_OUT]: SignOutScreen,
  [ROUTES.DELETION_REQUEST]: DeletionRequestScreen,
};
