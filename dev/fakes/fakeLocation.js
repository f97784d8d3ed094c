const DEFAULT_SAMPLE = { lat: 43.0747, lng: -89.3841, accuracyM: 5, speedMps: 0, headingDeg: 0 };

/** Fakes the location adapter and the native task that delivers its samples. */
export function createFakeLocation({ permissions, clock }) {
  let isStarted = false;
  let startCount = 0;
  let handleSamples = () => {
    throw new Error('Call location.defineTask(handleSamples) before emitting samples');
  };

  /** Delivers `samples` even while updates are stopped, as a late native delivery does. */
  async function deliverSamples(samples) {
    await handleSamples(
      samples.map((sample) => ({ ...DEFAULT_SAMPLE, timestampMs: clock.getNowMs(), ...sample })),
    );
  }

  /** Delivers `samples` only while a phone would: started, permitted and with location services on. */
  async function emitSamples(samples) {
    const { foreground, areServicesEnabled } = permissions.getState();
    if (isStarted && foreground === 'granted' && areServicesEnabled) {
      await deliverSamples(samples);
    }
  }

  return {
    async getPermissionState() {
      const { foreground, background, isPrecise, areServicesEnabled } = permissions.getState();
      return { foreground, background, isPrecise, areServicesEnabled };
    },
    requestForegroundPermission: async () => permissions.requestPermission('foreground'),
    requestBackgroundPermission: async () => permissions.requestPermission('background'),
    async startUpdates() {
      const { foreground } = permissions.getState();
      if (foreground !== 'granted') {
        throw new Error(`Cannot start location updates while foreground permission is '${foreground}'`);
      }
      isStarted = true;
      startCount += 1;
    },
    async stopUpdates() {
      isStarted = false;
    },
    hasStartedUpdates: async () => isStarted,

    // Controls
    defineTask(handler) {
      handleSamples = handler;
    },
    deliverSamples,
    emitSamples,
    emitSample: (sample = {}) => emitSamples([sample]),
    isStarted: () => isStarted,
    getStartCount: () => startCount,
  };
}
