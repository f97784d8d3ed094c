import { createContext } from 'react';

/** Holds the native views that the entry file passes in: `{ TripMap, KeepAwake, captureViewAsPng }`. */
export const DeviceViewsContext = createContext(null);
