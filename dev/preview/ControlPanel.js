import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 500;

function getDeviceStatus(device) {
  return {
    isConnected: device.network.isConnected(),
    isInFront: device.appState.getState() === 'active',
    permissions: device.permissions.getState(),
    notifications: device.notifications.getShownNotifications(),
    lastOpenedUrl: device.linking.openedUrls.at(-1),
  };
}

function Switch({ label, isOn, onChange }) {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

/** The parts of the simulated phone that are outside the app: its settings, notifications and other apps. */
export default function ControlPanel({ device }) {
  const [status, setStatus] = useState(() => getDeviceStatus(device));

  // Scheduled notifications become due without an event, so the panel polls.
  useEffect(() => {
    const intervalId = setInterval(() => setStatus(getDeviceStatus(device)), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [device]);

  function setLocationPermission(isAllowed) {
    const permission = isAllowed ? 'granted' : 'denied';
    device.permissions.setState({ foreground: permission, background: permission });
    // On a phone the driver changes this in Settings, and the app notices when it returns to the front.
    device.appState.setState('background');
    device.appState.setState('active');
  }

  function openNotification(id) {
    device.notifications.openNotification(id);
    device.appState.setState('active');
  }

  return (
    <aside className="panel" aria-label="Simulated phone">
      <h1>Simulated phone</h1>
      <p>
        The vehicle drives to the pickup by itself, and on to the drop-off once the passenger is on board.
      </p>

      <div className="switches" onChange={() => setStatus(getDeviceStatus(device))}>
        <Switch label="Network" isOn={status.isConnected} onChange={device.network.setConnected} />
        <Switch
          label="Location permission"
          isOn={status.permissions.foreground !== 'denied'}
          onChange={setLocationPermission}
        />
        <Switch
          label="App in front"
          isOn={status.isInFront}
          onChange={(isOn) => device.appState.setState(isOn ? 'active' : 'background')}
        />
      </div>

      <h2>Notifications</h2>
      {status.notifications.length === 0 && <p>None</p>}
      {status.notifications.map(({ id, title, body }) => (
        <button key={id} className="notification" onClick={() => openNotification(id)}>
          <strong>{title}</strong>
          {body}
        </button>
      ))}

      <h2>Last link opened</h2>
      <p>{status.lastOpenedUrl ?? 'None'}</p>
    </aside>
  );
}
