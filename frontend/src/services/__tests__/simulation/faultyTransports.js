import { AxiosError } from 'axios';

const SERVER_ERROR_RESPONSE = { status: 500, data: { code: 'internal-error', message: 'Injected error' } };

const buildNetworkError = (config) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

/** Sends a request to the fake server, with the fault that is due for its last path segment or any 'request'. */
export async function sendFaultyRequest({ server, faults }, config) {
  const fault = faults.takeFault(config.url.split('/').at(-1)) ?? faults.takeFault('request');
  switch (fault?.type) {
    case 'lost-request':
      throw buildNetworkError(config);
    case 'server-error':
      throw new AxiosError('Request failed', undefined, config, null, SERVER_ERROR_RESPONSE);
    case 'lost-response':
      await Promise.allSettled([server.httpAdapter(config)]);
      throw buildNetworkError(config);
    case 'lost-coverage':
      await Promise.allSettled([server.httpAdapter(config)]);
      server.setReachable(false);
      throw buildNetworkError(config);
    case 'delayed-request':
      // The phone times out, and the request reaches the server after later ones.
      faults.waitForSteps(fault.delayStepCount).then(() => Promise.allSettled([server.httpAdapter(config)]));
      throw buildNetworkError(config);
    case 'delayed-response': {
      const response = server.httpAdapter(config);
      await Promise.allSettled([response, faults.waitForSteps(fault.delayStepCount)]);
      return response;
    }
    default:
      return server.httpAdapter(config);
  }
}

/** Emits a socket event with the 'message' fault that is due. `checkAlive` runs before it and its ack. */
export function emitFaultyEvent({ emit, faults, checkAlive }, event, payload, acknowledge) {
  const fault = event === 'message:send' ? faults.takeFault('message') : undefined;
  if (!checkAlive() || fault?.type === 'lost-message') return;
  emit(event, payload, (ack) => {
    if (checkAlive() && fault?.type !== 'lost-ack') acknowledge(ack);
  });
}
