const MARGIN_FACTOR = 1.8;
const MIN_SPAN_DEG = 0.005;

function getCenterAndSpan(valuesDeg) {
  const minDeg = Math.min(...valuesDeg);
  const maxDeg = Math.max(...valuesDeg);
  return [(minDeg + maxDeg) / 2, Math.max((maxDeg - minDeg) * MARGIN_FACTOR, MIN_SPAN_DEG)];
}

/** Returns the map region that shows all `positions`, with a margin for their pins. */
export function getEnclosingRegion(positions) {
  const [latitude, latitudeDelta] = getCenterAndSpan(positions.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = getCenterAndSpan(positions.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
