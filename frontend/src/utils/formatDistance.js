const METERS_PER_UNIT = { mi: 1609.344, km: 1000 };

/** Returns "2.6 mi" or "4.2 km". */
export function formatDistance(distanceM, distanceUnit) {
  return `${(distanceM / METERS_PER_UNIT[distanceUnit]).toFixed(1)} ${distanceUnit}`;
}
