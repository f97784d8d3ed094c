const ERROR_TEXTS = {
  'account-inactive': 'Your account is inactive. Contact dispatch.',
  'ack-timeout': 'Dispatch did not confirm this message. Try again.',
  'file-missing': 'The signature is no longer on this phone. Tell dispatch.',
  'future-dated': 'This phone’s clock was wrong, so these locations were refused. Tell dispatch.',
  'id-conflict': 'Dispatch already has a different record of this. Call dispatch.',
  'incorrect-password': 'That is not your current password.',
  'invalid-code': 'That code is wrong or has expired. Check it, or send a new one.',
  'invalid-credentials': 'Incorrect username or password',
  'invalid-token': 'You were signed out. Sign in again to continue.',
  'invalid-transition': 'This trip changed. Check its current stage.',
  'link-failed': 'No app on this phone can open that.',
  'network-unavailable': 'No connection. Check your signal and try again.',
  'no-show-too-early': 'It is too early to record a no-show. Keep waiting.',
  'not-found': 'Dispatch no longer has this on record for you. Call dispatch.',
  'offer-expired': 'This offer has expired.',
  'offer-withdrawn': 'Dispatch withdrew this offer.',
  'permission-required': 'Allow location and notifications to go online.',
  'request-too-large': 'This is too large to send. Call dispatch.',
  'server-unavailable': 'Dispatch’s system is not answering. Try again in a moment.',
  'shift-already-open': 'You already had a shift open, and that one continues.',
  'storage-failed': 'This phone could not save that. Free up storage space and try again.',
  'thread-read-only': 'This trip has ended, so the passenger can no longer be messaged.',
  'too-many-attempts': 'Too many attempts. Wait 15 minutes and try again.',
  'trip-in-progress': 'Finish or hand back the current trip first.',
  'unknown-shift': 'Dispatch has no record of this shift. Retry when you are off shift.',
  unreadable: 'This phone can no longer read this update. Ask dispatch to check your trips.',
  'validation-failed': 'Dispatch’s system could not accept these details.',
};

const DEFAULT_ERROR_TEXT = 'Something went wrong. Try again, or call dispatch.';

/** Returns the text that a driver sees for `errorCode`. */
export function getErrorText(errorCode) {
  return ERROR_TEXTS[errorCode] ?? DEFAULT_ERROR_TEXT;
}
