import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { takeStartUpTurn } from './start-up-turn';

test('of dev servers started together, each binds its ports before the next looks for some', async () => {
  const lock = randomUUID();
  const events = [];
  async function start() {
    const endTurn = await takeStartUpTurn(lock);
    events.push('looks');
    await sleep(100);
    events.push('binds');
    await endTurn();
  }
  await Promise.all([start(), start()]);
  expect(events).toEqual(['looks', 'binds', 'looks', 'binds']);
});
