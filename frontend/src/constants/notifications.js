export const SHIFT_NOTIFICATION_TEXT = 'On shift – location is being shared with dispatch';
