import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../context/ServicesContext.js';
import { waitForIdle } from '../../services/__tests__/support/createHarness.js';

/** Runs `action` and renders its effects. react-query notifies its observers from a zero-delay timer. */
export function runAndRender(action = () => {}) {
  return act(async () => {
    await action();
    await waitForIdle();
    jest.advanceTimersByTime(0);
  });
}

/** Renders `useHook` on the services of `harness`, and returns its result after the first fetch. */
export async function renderServiceHook({ services }, useHook) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const { result } = await renderHook(useHook, { wrapper });
  await runAndRender();
  return result;
}
