import { registerRootComponent } from 'expo';

import App from './App.js';
import { getApiUrl } from './src/device/buildSettings.js';
import { createDevice } from './src/device/createDevice.js';
import { createDeviceViews } from './src/device/createDeviceViews.js';
import { defineLocationTask } from './src/device/locationTask.js';
import { createServices } from './src/services/createServices.js';

// Android also runs this file for a background location delivery, and then mounts no component.
const services = createServices({ apiUrl: getApiUrl(), device: createDevice() });
defineLocationTask(services.tracking.handleLocationSamples);
services.start();

const deviceViews = createDeviceViews();

function Root() {
  return <App services={services} deviceViews={deviceViews} />;
}

registerRootComponent(Root);
