import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { scopeOf, useSession } from './useSession';

type SetState<State> = (
  change: Partial<State> | ((state: State) => Partial<State>),
) => void;

/**
 * A store that starts afresh when the user or the organisation changes. From then on the old actions'
 * `set` does nothing and their `isCurrent` is false, so a slow reply never shows in the wrong newsroom.
 */
export function createScoped<State>(
  define: (
    set: SetState<State>,
    get: () => State,
    isCurrent: () => boolean,
  ) => State,
): UseBoundStore<StoreApi<State>> {
  return create<State>((set, get) => {
    let scopes = 0;

    function fresh(): State {
      const scope = ++scopes;
      const isCurrent = (): boolean => scope === scopes;
      return define(change => isCurrent() && set(change), get, isCurrent);
    }

    useSession.subscribe((now, before) => {
      if (scopeOf(now) !== scopeOf(before)) set(fresh(), true);
    });
    return fresh();
  });
}
