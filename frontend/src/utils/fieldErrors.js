import { getErrorText } from './errorText.js';

const FIELD_NAMES_BY_ERROR_CODE = { 'incorrect-password': 'currentPassword', 'invalid-code': 'code' };

export function isFieldError(errorCode) {
  return errorCode in FIELD_NAMES_BY_ERROR_CODE;
}

/** Shows `errorCode` below the form field that it concerns, if any. `setError` comes from useForm. */
export function setFieldError(setError, errorCode) {
  if (isFieldError(errorCode)) {
    setError(
      FIELD_NAMES_BY_ERROR_CODE[errorCode],
      { message: getErrorText(errorCode) },
      { shouldFocus: true },
    );
  }
}
