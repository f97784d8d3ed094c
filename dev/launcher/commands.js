/** Commands in the form that concurrently takes, for `npm run dev` and the browser tests. */
import { randomBytes } from 'node:crypto';

import { PYTHON_PATH } from '../paths.js';

const PYTHON_MODULE_COMMAND = `"${PYTHON_PATH}" -u -m`;
const UVICORN_COMMAND = `${PYTHON_MODULE_COMMAND} uvicorn --ws websockets-sansio --log-level warning --factory`;

const WEBHOOK_SECRET = `whsec_${randomBytes(32).toString('base64')}`;

// Expo needs no account, network or terminal with these.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export function buildApiCommand({ phoneHost, port, publicUrl, additionalOrigins }) {
  const bindAddress = phoneHost === 'localhost' ? '127.0.0.1' : '0.0.0.0';
  const options = `--host ${bindAddress} --port ${port} --reload --reload-dir backend/curbline`;

  return {
    name: 'api',
    command: `${UVICORN_COMMAND} dev.server.development_api:create_development_app ${options}`,
    env: { PUBLIC_URL: publicUrl, ADDITIONAL_ORIGINS: additionalOrigins.join(' ') },
  };
}

export function buildWorkerCommand({ databaseUrl, dispatchPort, mailPort }) {
  return {
    name: 'worker',
    command: `${PYTHON_MODULE_COMMAND} dev.server.development_worker`,
    env: {
      DATABASE_URL: databaseUrl,
      WEBHOOK_URL: `http://127.0.0.1:${dispatchPort}/webhooks`,
      WEBHOOK_SECRET,
      MAIL_PORT: mailPort,
    },
  };
}

export function buildMailCommand({ port }) {
  return {
    name: 'mail',
    command: `${PYTHON_MODULE_COMMAND} dev.server.mail_printer`,
    env: { MAIL_PORT: port },
  };
}

export function buildDispatchCommand({ port, apiUrl, apiKey }) {
  return {
    name: 'dispatch',
    command: `${UVICORN_COMMAND} dev.dispatch.app:create_console_app --host 127.0.0.1 --port ${port}`,
    env: { API_URL: apiUrl, DISPATCH_API_KEY: apiKey, WEBHOOK_SECRET },
  };
}

export function buildMetroCommand({ phoneHost, port, apiUrl }) {
  const hostType = phoneHost === 'localhost' ? 'localhost' : 'lan';

  return {
    name: 'metro',
    command: `expo start frontend --dev-client --host ${hostType} --port ${port}`,
    env: { ...EXPO_ENV, API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost },
  };
}

export function buildPreviewCommand({ port, apiUrl }) {
  return {
    name: 'preview',
    command: `expo start dev/preview --web --host localhost --port ${port}`,
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl },
  };
}
