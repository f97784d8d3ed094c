import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useAppTheme } from '../theme/index.js';
import MapPin, { PIN_SIZE, PINS } from './MapPin.js';
import { getEnclosingRegion } from './mapRegion.js';

function TripMarker({ type, position, zIndex }) {
  const { label, anchor } = PINS[type];

  // Google Maps places a marker by `anchor`, and Apple Maps by `centerOffset`.
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * PIN_SIZE, y: (0.5 - anchor.y) * PIN_SIZE }}
      zIndex={zIndex}
    >
      <MapPin type={type} />
    </Marker>
  );
}

/**
 * Fills its parent with a map that keeps all of its pins in view. It takes no gestures, so a drag that starts on
 * it scrolls the screen.
 */
export default function TripMap({ vehicle, pickup, dropoff }) {
  const { dark } = useAppTheme();
  const colorScheme = dark ? 'dark' : 'light';
  const region = getEnclosingRegion([vehicle, pickup, dropoff].filter(Boolean));

  // Android reads userInterfaceStyle only when it creates the map, hence the key.
  return (
    <View style={styles.container}>
      <MapView
        key={colorScheme}
        accessibilityLabel="Trip map"
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={colorScheme}
        region={region}
        toolbarEnabled={false}
        showsPointsOfInterests={false}
      >
        <TripMarker type="pickup" position={pickup} />
        <TripMarker type="dropoff" position={dropoff} />
        {vehicle && <TripMarker type="vehicle" position={vehicle} zIndex={1} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
