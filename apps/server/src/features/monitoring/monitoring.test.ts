import { crashEvent, reportEvent } from '@pfs/core/api/monitoring';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { startMockHttp } from '../../../test/mock-http';
import { ok, startTestServer } from '../../../test/test-server';
import { configuredMonitor } from '../../settings/services';

async function startWithPosthog(status) {
  const posthog = await startMockHttp();
  onTestFinished(posthog.close);
  const received = [];
  posthog.app.use(express.json(), ({ body }, response) => {
    received.push(...body.batch);
    const results = Object.fromEntries(body.batch.map(({ uuid }) => [uuid, { result: 'ok' }]));
    response.status(status).json({ results });
  });
  const monitor = configuredMonitor({ POSTHOG_KEY: 'phc_test', POSTHOG_HOST: posthog.url });
  const server = await startTestServer({ monitor });
  onTestFinished(server.close);
  return { user: await server.signUp(), monitor, received };
}

test('events and crashes reach PostHog without the user’s id, address or words', async () => {
  const { user, monitor, received } = await startWithPosthog(200);
  await ok(user.api.call(reportEvent, { event: 'scan_done', mode: 'label' }));
  await ok(user.api.call(reportEvent, crashEvent(new TypeError('Miso ate at 10:30:15'))));
  await monitor.close();

  expect(received).toMatchObject([
    { event: 'scan_done', properties: { mode: 'label' } },
    { event: 'crash', properties: { errorName: 'TypeError' } },
  ]);
  expect(received[1].properties.frames).not.toEqual([]);
  expect(received[1].properties.frames).not.toContainEqual({ line: 30, column: 15 });
  expect(JSON.stringify(received)).not.toMatch(new RegExp(`Miso|${user.id}|${user.email}`));
});

test('a refusal by PostHog is silent', async () => {
  const { user, monitor, received } = await startWithPosthog(401);
  expect((await user.api.call(reportEvent, { event: 'paywall_shown' })).ok).toBe(true);
  await monitor.close();
  expect(received).not.toEqual([]);
});

test('free text is refused', async () => {
  const { user } = await startWithPosthog(200);
  for (const event of [
    { event: 'pet_added' },
    { event: 'purchase', petName: 'Miso' },
    { event: 'scan_done', mode: 'Miso' },
    { event: 'crash', errorName: 'Miso', frames: [] },
  ]) {
    expect((await user.api.call(reportEvent, event)).code).toBe('invalid');
  }
});
