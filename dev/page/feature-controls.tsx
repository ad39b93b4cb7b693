/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { DESK_PATH, type ControlGroup, type ControlState } from './page-api';

function FeatureControl({ path, label, on: isOn, note }: ControlState): VNode {
  const activateControl = (): Promise<Response> =>
    fetch(DESK_PATH + path, { method: 'PUT' });
  return (
    <>
      {isOn === null ? (
        <button onClick={activateControl}>{label}</button>
      ) : (
        <label>
          {label}
          <input type="checkbox" checked={isOn} onChange={activateControl} />
        </label>
      )}
      {note && <p role="status">{note}</p>}
    </>
  );
}

export function FeatureControls({ name, controls }: ControlGroup): VNode {
  return (
    <section>
      <h2>{name}</h2>
      {controls.map(control => (
        <FeatureControl key={control.path} {...control} />
      ))}
    </section>
  );
}
