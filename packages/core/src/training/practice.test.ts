import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOT_STARTED, practiceAfter } from './practice';

const after = (...events) =>
  events.map(([kind, second]) => ({ kind, at: second * 1000 })).reduce(practiceAfter, NOT_STARTED);

test('the timer starts on the first click', () => {
  expect(after(['tick', 500], ['click', 600], ['click', 610], ['finish', 642])).toEqual({
    startedAt: 600_000,
    seconds: 42,
    clicks: 2,
    treats: 0,
    finished: true,
  });
});

test('stops at five minutes, and not before', () => {
  expect(after(['click', 0], ['tick', 299.9])).toMatchObject({ seconds: 299, finished: false });
  expect(after(['click', 0], ['tick', 300])).toMatchObject({ seconds: 300, finished: true });
});

test('after an hour in the background it lasted five minutes, and takes no more clicks', () => {
  expect(after(['click', 0], ['click', 3600])).toMatchObject({
    seconds: 300,
    clicks: 1,
    finished: true,
  });
});

test('whatever the clock does, time never runs back and no count is negative', () => {
  const event = fc.record({
    kind: fc.constantFrom('click', 'add-treat', 'remove-treat', 'tick'),
    at: fc.nat(400_000),
  });
  fc.assert(
    fc.property(fc.array(event), (events) => {
      events.reduce((before, happening) => {
        const practice = practiceAfter(before, happening);
        expect(practice.seconds).toBeGreaterThanOrEqual(before.seconds);
        expect(practice.seconds).toBeLessThanOrEqual(300);
        expect(practice.treats).toBeGreaterThanOrEqual(0);
        return practice;
      }, NOT_STARTED);
    }),
  );
});
