/** Fakes the haptics adapter, and records each effect in `playedEffects`. */
export function createFakeHaptics() {
  const playedEffects = [];

  return {
    async playSuccess() {
      playedEffects.push('success');
    },
    async playWarning() {
      playedEffects.push('warning');
    },

    // Controls
    playedEffects,
  };
}
