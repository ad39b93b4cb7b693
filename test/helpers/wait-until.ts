import { setTimeout } from 'node:timers/promises';

/** Polls `getValue` and returns its first truthy result. Throws after `timeoutMs`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 10_000,
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(10);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${getValue}`);
}
