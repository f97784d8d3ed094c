import { getErrorText } from '../utils/errorText.js';
import { Banner } from './ui/index.js';

/** Shows `errorCode` in a driver's words, and nothing when it is null. */
export default function ErrorBanner({ errorCode, tone }) {
  return errorCode ? <Banner tone={tone} title={getErrorText(errorCode)} /> : null;
}
