const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance between two `{ lat, lng }` positions. */
export function getDistanceM(from, to) {
  const latDeltaRadians = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lngDeltaRadians = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const latCosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    Math.sin(latDeltaRadians / 2) ** 2 + latCosineProduct * Math.sin(lngDeltaRadians / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}
