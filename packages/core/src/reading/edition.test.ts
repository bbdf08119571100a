import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { RULES_EDITION } from './edition';

const SOURCE = join(import.meta.dirname, '..');

test('the edition changes with the rules, so that no cached label or index outlives them', () => {
  const files = readdirSync(SOURCE, { recursive: true })
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => /^(vocabulary|food|reading)\/.*(?<!\.test|edition)\.ts$/.test(path))
    .sort();
  const rules = files.map((path) => readFileSync(join(SOURCE, path), 'utf8').replaceAll('\r', ''));
  const digest = hash('sha256', rules.join('')).slice(0, 8);

  expect(RULES_EDITION, `Set RULES_EDITION to '${digest}'`).toBe(digest);
});
