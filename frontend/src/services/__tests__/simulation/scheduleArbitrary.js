import * as fc from 'fast-check';

const MAX_STEP_COUNT = 100;

/** A counterexample shrinks toward the first name. */
function buildWeightedNames(weightsByName) {
  return fc.constantFrom(
    ...Object.entries(weightsByName).flatMap(([name, weight]) => Array(weight).fill(name)),
  );
}

/** The fault is due at call number `callIndex` to `target`, counted from the start of its step. */
function buildFault(target, types, maxCallIndex) {
  return fc.record({
    target: fc.constant(target),
    type: fc.constantFrom(...types),
    callIndex: fc.nat(maxCallIndex),
    delayStepCount: fc.integer({ min: 1, max: 6 }),
  });
}

const REQUEST_FAULT_TYPES = [
  'lost-request',
  'lost-response',
  'delayed-request',
  'delayed-response',
  'server-error',
];

const stepArbitrary = fc.record({
  elapsedMs: fc.constantFrom(1_000, 2_000, 4_000, 16_000, 31_000),
  driverAction: buildWeightedNames({
    doNothing: 3,
    pressMainButton: 24,
    toggleWait: 9,
    sendMessage: 5,
    goOffline: 4,
    declineOffer: 3,
    recordNoShow: 1,
    handBackTrip: 2,
    cancelTrip: 1,
    signOut: 1,
  }),
  externalEvent: buildWeightedNames({
    runSyncCycle: 6,
    offerTrip: 24,
    deliverSample: 8,
    deliverDeferredSamples: 6,
    connectNetwork: 14,
    disconnectNetwork: 2,
    dropAllTraffic: 2,
    disconnectSockets: 2,
    expireAccessTokens: 3,
    toggleAppState: 4,
    changeTrip: 4,
    sendMessage: 1,
    withdrawTrip: 1,
    endShift: 1,
    revokeSession: 1,
    forceStopApp: 1,
  }),
  // Places the external event at any point within the driver's action.
  eventDelayMicrotaskCount: fc.nat(120),
  fault: fc.oneof(
    { withCrossShrink: true },
    { weight: 12, arbitrary: fc.constant(null) },
    { weight: 6, arbitrary: buildFault('request', REQUEST_FAULT_TYPES, 1) },
    // These two requests are few among the uploads, and the queue does not order them.
    { weight: 1, arbitrary: buildFault('accept', ['lost-coverage', 'delayed-response'], 1) },
    { weight: 1, arbitrary: buildFault('state', ['delayed-response'], 1) },
    { weight: 2, arbitrary: buildFault('process', ['restart'], 24) },
    { weight: 1, arbitrary: buildFault('storage', ['storage-error'], 8) },
    { weight: 1, arbitrary: buildFault('message', ['lost-message', 'lost-ack'], 2) },
  ),
});

export const scheduleArbitrary = fc.noBias(
  fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
);
