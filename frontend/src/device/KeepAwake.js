import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
export default function KeepAwake() {
  // Deactivation rejects when Android has destroyed the activity, as it does while tracking continues.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
