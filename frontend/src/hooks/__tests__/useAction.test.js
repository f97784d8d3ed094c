import { act, renderHook } from '@testing-library/react-native';

import { useAction } from '../useAction.js';

function buildError(code) {
  return Object.assign(new Error(`Action failed with code '${code}'`), { code });
}

test("exposes the code of the action's error", async () => {
  const { result } = await renderHook(() => useAction(() => Promise.reject(buildError('storage-failed'))));

  await act(() => result.current.runAction());

  expect(result.current.errorCode).toBe('storage-failed');
});

test('reports an error that has no code', async () => {
  const { result } = await renderHook(() => useAction(() => Promise.reject(new TypeError('No code'))));

  await act(() => result.current.runAction());

  expect(result.current.errorCode).toBe('unexpected-error');
});

test('clears the error when a retry succeeds', async () => {
  const action = jest.fn().mockRejectedValueOnce(buildError('storage-failed'));
  const { result } = await renderHook(() => useAction(action));
  await act(() => result.current.runAction());

  await act(() => result.current.runAction());

  expect(result.current).toMatchObject({ errorCode: null, isSuccess: true });
});

test('ignores a second call while the first is running', async () => {
  const action = jest.fn();
  const { result } = await renderHook(() => useAction(action));

  await act(() => Promise.all([result.current.runAction(), result.current.runAction()]));

  expect(action).toHaveBeenCalledTimes(1);
});
