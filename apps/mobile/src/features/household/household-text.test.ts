import { expect, test } from 'vitest';
import { sampleProfile } from '../../../test/sample-session';
import { leavingWarning } from './household-text';

test('leaving counts every unsent change that the others would miss', () => {
  const profile = sampleProfile();
  const { household } = profile;
  const facts = { status: { waiting: 1, refused: 2, rejected: 1 }, withRecords: false };
  expect(leavingWarning(household, profile, facts)).not.toContain('never get');

  household.members.push({ id: 'other', displayName: 'Lodger', joinedAt: 1 });
  expect(leavingWarning(household, profile, facts)).toContain('never get 4 changes');
});
