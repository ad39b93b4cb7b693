/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { switches, type Switches } from '../preview/device/switches';
import { SCREEN_SIZES, type ScreenName } from './device-frame';
import { useDeviceSwitches } from './hooks';

const TOGGLES = [
  { name: 'airplane', label: 'Airplane mode' },
  { name: 'cameraDenied', label: 'Camera denied' },
  { name: 'microphoneDenied', label: 'Microphone denied' },
  { name: 'notificationsDenied', label: 'Notifications denied' },
  { name: 'background', label: 'App in the background' },
] as const;

interface DeviceControlsProps {
  screenName: ScreenName;
  onScreenChange(screenName: ScreenName): void;
}

export function DeviceControls({
  screenName,
  onScreenChange,
}: DeviceControlsProps): VNode {
  const state = useDeviceSwitches();
  return (
    <section>
      <h2>Device</h2>
      <label>
        Screen
        <select
          value={screenName}
          onChange={({ currentTarget }) =>
            onScreenChange(currentTarget.value as ScreenName)
          }
        >
          {Object.keys(SCREEN_SIZES).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Signal
        <select
          value={state.signal}
          onChange={({ currentTarget }) =>
            switches.setState({
              signal: currentTarget.value as Switches['signal'],
            })
          }
        >
          <option value="good">Good</option>
          <option value="slow">Slow</option>
          <option value="lossy">Lossy</option>
        </select>
      </label>
      {TOGGLES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={() => switches.setState({ [name]: !state[name] })}
          />
        </label>
      ))}
    </section>
  );
}
