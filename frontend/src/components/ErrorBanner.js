import { getErrorText } from '../utils/errorText.js';
import { Banner } from './ui/index.js';

/** Shows `errorCode` in a driver's words, and nothing when it is null. */
export default function ErrorBanner({ errorCode }) {
  return errorCode ? <Banner title={getErrorText(errorCode)} /> : null;
}
