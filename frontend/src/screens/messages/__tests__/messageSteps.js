import { pressButton } from '../../../__tests__/renderApp.js';
import { startOnTrip } from '../../../services/__tests__/support/scenarios.js';
import { openActiveTrip } from '../../trips/__tests__/tripSteps.js';

export async function openMessages() {
  const harness = await openActiveTrip(await startOnTrip());
  await pressButton('Messages');
  return harness;
}
