import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { oneAtATime } from './one-at-a-time';

it('opens or erases only after the database before is closed, or failed to open', async () => {
  const events = [];
  const storage = oneAtATime({
    async open({ userId }) {
      if (userId === 'broken') throw new Error('Unreadable');
      events.push(`open ${userId}`);
      return { database: { close: async () => events.push(`close ${userId}`) } };
    },
    erase: async ({ userId }) => events.push(`erase ${userId}`),
  });

  await expect(storage.open({ userId: 'broken' })).rejects.toThrow('Unreadable');
  const { database } = await storage.open({ userId: 'first' });
  const later = [storage.erase({ userId: 'first' }), storage.open({ userId: 'second' })];
  await setTimeout();
  await Promise.all([database.close(), ...later]);

  expect(events).toEqual(['open first', 'close first', 'erase first', 'open second']);
});
