import { describe, expect, test } from 'vitest';
import { getWaitReason } from './outbox-entry';

describe('getWaitReason', () => {
  const earlierEntry = { createdAt: 1, wasTried: false, failure: null };
  const entry = { ...earlierEntry, createdAt: 2 };

  test('is "offline" without a connection', () => {
    expect(getWaitReason(entry, [earlierEntry, entry], false)).toBe('offline');
  });

  test('is "retrying" after a request without a response', () => {
    const triedEntry = { ...entry, wasTried: true };
    expect(getWaitReason(triedEntry, [triedEntry], true)).toBe('retrying');
  });

  test('is "blocked" behind a queued entry', () => {
    expect(getWaitReason(entry, [earlierEntry, entry], true)).toBe('blocked');
  });

  test('is null behind a failed entry', () => {
    const failedEntry = { ...earlierEntry, failure: { code: 'event_ended' } };
    expect(getWaitReason(entry, [failedEntry, entry], true)).toBeNull();
  });
});
