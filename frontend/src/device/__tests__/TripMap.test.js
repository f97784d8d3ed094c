import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '../../theme/themes.js';
import TripMap from '../TripMap.js';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const VEHICLE = { lat: 43.0, lng: -89.0, headingDeg: 0 };
const PICKUP = { lat: 43.2, lng: -89.2 };
const DROPOFF = { lat: 43.6, lng: -89.6 };

async function renderMap({ theme = LIGHT_THEME, ...mapProps } = {}) {
  await render(
    <ThemeProvider theme={theme.paper}>
      <TripMap vehicle={VEHICLE} pickup={PICKUP} dropoff={DROPOFF} {...mapProps} />
    </ThemeProvider>,
  );
  return screen.getByLabelText('Trip map');
}

test.each([
  ['Your vehicle', VEHICLE],
  ['Pickup', PICKUP],
  ['Drop-off', DROPOFF],
])('pins "%s" at its position', async (label, { lat, lng }) => {
  await renderMap();

  expect(screen.getByLabelText(label)).toHaveProp('coordinate', { latitude: lat, longitude: lng });
});

test.each([
  ['the vehicle and both stops', {}, 43.3],
  ['both stops while the vehicle has no position', { vehicle: null }, 43.4],
])('centers between %s', async (_, mapProps, expectedLatitude) => {
  const map = await renderMap(mapProps);

  expect(map.props.region.latitude).toBeCloseTo(expectedLatitude);
});

test('keeps nearby streets in view when all pins share one position', async () => {
  const map = await renderMap({ vehicle: PICKUP, dropoff: PICKUP });

  expect(map.props.region).toMatchObject({ latitudeDelta: 0.005, longitudeDelta: 0.005 });
});

test('uses the dark map in the dark theme', async () => {
  expect(await renderMap({ theme: DARK_THEME })).toHaveProp('userInterfaceStyle', 'dark');
});
