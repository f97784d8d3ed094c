import { registerRootComponent } from 'expo';
// view-shot imports this on first use, which would fail while the browser is offline.
import 'html2canvas-pro';
import { captureRef } from 'react-native-view-shot';

import App from '../../frontend/App.js';
import { createServices } from '../../frontend/src/services/createServices.js';
import { createPreviewDevice } from './createPreviewDevice.js';
import PreviewFrame from './PreviewFrame.js';
import SchematicMap from './SchematicMap.js';
import { startSimulatedVehicle } from './simulatedVehicle.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be the address of the server; `npm run dev` sets it');
}

const device = createPreviewDevice(apiUrl);
const services = createServices({ apiUrl, device });
device.location.defineTask(services.tracking.handleLocationSamples);
services.start();
startSimulatedVehicle({ services, device });

const deviceViews = {
  TripMap: SchematicMap,
  KeepAwake: () => null,
  captureViewAsPng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
};

function Root() {
  return (
    <PreviewFrame device={device}>
      <App services={services} deviceViews={deviceViews} />
    </PreviewFrame>
  );
}

registerRootComponent(Root);
