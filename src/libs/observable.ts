import type { Observed, Unsubscribe } from '@/src/types/device.type';

interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

interface Observable<Value> extends Observed<Value> {
  set(value: Value): void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(initial: Value): Observable<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let value = initial;
  return {
    subscribe,
    current: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      emit(next);
    },
  };
}
