import { Router } from 'express';
import type {
  DevButton,
  DevFeature,
  DevSwitch,
} from '../features/feature.type';
import type { ControlState, Desk } from '../page/page-api';
import type { SampleNewsroom } from '../sample/newsroom';

type Work = () => void | Promise<void>;

function wireButton(
  button: DevButton,
  state: ControlState,
  newsroom: SampleNewsroom,
): Work {
  return async () => {
    state.note = await button.press(newsroom).catch(String);
  };
}

function wireSwitch(
  devSwitch: DevSwitch,
  state: ControlState,
  newsroom: SampleNewsroom,
): Work {
  let running = new AbortController();

  function flip(): void {
    if (state.on) return running.abort();
    const thisRun = (running = new AbortController());
    Object.assign(state, { on: true, note: '' });
    thisRun.signal.addEventListener('abort', () => (state.on = false));
    devSwitch
      .run(newsroom, thisRun.signal)
      .catch((error: unknown) => {
        if (!thisRun.signal.aborted) state.note = String(error);
      })
      .finally(() => thisRun.abort());
  }

  state.on = false;
  if (devSwitch.startsOn) flip();
  return flip;
}

/** Lists the features' buttons and switches for the dev page, and works them. */
export function deskRoutes(
  features: DevFeature[],
  newsroom: SampleNewsroom,
  siteUrl: string,
): Router {
  const routes = Router();
  const groups = features.map(({ name, controls = [] }, group) => ({
    name,
    controls: controls.map((control, index) => {
      const state: ControlState = {
        path: `/${group}/${index}`,
        label: control.label,
        on: null,
        note: '',
      };
      const work =
        'press' in control
          ? wireButton(control, state, newsroom)
          : wireSwitch(control, state, newsroom);
      routes.put(state.path, async (_request, response) => {
        await work();
        response.sendStatus(204);
      });
      return state;
    }),
  }));
  const desk: Desk = {
    serverUrl: newsroom.serverUrl,
    siteUrl,
    groups: groups.filter(({ controls }) => controls.length > 0),
  };
  return routes.get('/', (_request, response) => response.json(desk));
}
