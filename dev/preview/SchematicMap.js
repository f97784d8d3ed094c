import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import MapPin, { PIN_SIZE, PINS } from '../../frontend/src/device/MapPin.js';
import { getEnclosingRegion } from '../../frontend/src/device/mapRegion.js';
import { useAppTheme } from '../../frontend/src/theme/index.js';

const STREETS_PATH = 'M-2 19L102 8M-2 48L102 41M-2 82L102 73M20 -2L26 102M54 -2L58 102M84 -2L87 102';

function PositionedPin({ type, position, region }) {
  const { label, anchor } = PINS[type];
  const placement = {
    left: `${50 + (100 * (position.lng - region.longitude)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (position.lat - region.latitude)) / region.latitudeDelta}%`,
    marginLeft: -anchor.x * PIN_SIZE,
    marginTop: -anchor.y * PIN_SIZE,
  };

  return (
    <View role="img" aria-label={label} style={[styles.pin, placement]}>
      <MapPin type={type} />
    </View>
  );
}

/** Fakes TripMap with the app's pins on decorative streets. The view stays still while the vehicle moves. */
export default function SchematicMap({ vehicle, pickup, dropoff }) {
  const { colors, dark } = useAppTheme();
  const [startPosition, setStartPosition] = useState(vehicle);
  if (vehicle && !startPosition) {
    setStartPosition(vehicle);
  }
  const region = getEnclosingRegion([startPosition, vehicle, pickup, dropoff].filter(Boolean));

  return (
    <View
      aria-label="Trip map"
      style={[styles.map, { backgroundColor: dark ? colors.surface : colors.surfaceVariant }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={STREETS_PATH}
          stroke={dark ? colors.surfaceVariant : colors.surface}
          strokeWidth={9}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <View style={styles.pins}>
        <PositionedPin type="pickup" position={pickup} region={region} />
        <PositionedPin type="dropoff" position={dropoff} region={region} />
        {vehicle && <PositionedPin type="vehicle" position={vehicle} region={region} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pins: { flex: 1, marginTop: PIN_SIZE / 2 },
  pin: { position: 'absolute' },
});
