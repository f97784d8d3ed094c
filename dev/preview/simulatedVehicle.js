import { QUERY_KEYS } from '../../frontend/src/services/storage/queryKeys.js';
import { getDistanceM } from '../../frontend/src/utils/distance.js';
import { getTripTarget } from '../../frontend/src/utils/tripRules.js';
import { createLocalStorageMap } from './localStorageMap.js';

const SAMPLE_INTERVAL_S = 1;

// Fast enough to show a trip in a minute or two, yet still a speed that the server counts as driving.
const SPEED_MPS = 40;

const START_POSITIONS_BY_REGION = {
  'US-WI': { lat: 43.0747, lng: -89.3841 },
  'US-VA': { lat: 37.5407, lng: -77.436 },
  JM: { lat: 18.0077, lng: -76.7832 },
};

/** Returns the sample after one interval of driving in a straight line from `position` to `target`. */
function getNextSample(position, target) {
  const remainingM = getDistanceM(position, target);
  const stepM = Math.min(remainingM, SPEED_MPS * SAMPLE_INTERVAL_S);
  const fraction = remainingM === 0 ? 0 : stepM / remainingM;

  return {
    lat: position.lat + (target.lat - position.lat) * fraction,
    lng: position.lng + (target.lng - position.lng) * fraction,
    speedMps: stepM / SAMPLE_INTERVAL_S,
    headingDeg: null,
  };
}

/** Emits the samples of a vehicle that drives to the active trip's target, and is otherwise parked. */
export function startSimulatedVehicle({ services, device }) {
  const positionsByRegion = createLocalStorageMap('vehicle');

  setInterval(() => {
    const regionCode = services.queryClient.getQueryData(QUERY_KEYS.driver)?.regionCode;
    if (!regionCode) {
      return;
    }
    const { activeTrip } = services.driverState.getSnapshot();
    const position = JSON.parse(positionsByRegion.get(regionCode)) ?? START_POSITIONS_BY_REGION[regionCode];
    const sample = getNextSample(position, activeTrip ? activeTrip[getTripTarget(activeTrip)] : position);
    positionsByRegion.set(regionCode, JSON.stringify(sample));
    device.location.emitSample(sample);
  }, SAMPLE_INTERVAL_S * 1000);
}
