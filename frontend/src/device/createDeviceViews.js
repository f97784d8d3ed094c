import { isMapAvailable } from './buildSettings.js';
import KeepAwake from './KeepAwake.js';
import TripMap from './TripMap.js';
import { captureViewAsPng } from './viewCapture.js';

/** Returns the native views, and the view capture, that screens read with `useDeviceViews`. */
export function createDeviceViews() {
  return {
    TripMap: isMapAvailable() ? TripMap : null,
    KeepAwake,
    captureViewAsPng,
  };
}
