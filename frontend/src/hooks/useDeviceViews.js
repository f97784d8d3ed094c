import { useContext } from 'react';
import { DeviceViewsContext } from '../context/DeviceViewsContext.js';

export function useDeviceViews() {
  return useContext(DeviceViewsContext);
}
