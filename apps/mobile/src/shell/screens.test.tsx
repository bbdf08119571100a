import { expect, test } from '@jest/globals';
import { generateHistory } from '@pfs/dev-server/demo/history';
import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { screenVisits } from '../../../../e2e/support/screen-visits';
import { PHONE_NOW, renderPhoneApp } from '../../test/render-phone-app';
import { sampleProfile } from '../../test/sample-session';
import { LINKING, SCREENS } from './screen-map';

const records = generateHistory({ pets: 2, days: 21, now: PHONE_NOW, timeZone: 'UTC' });
const lapsed = {
  ...sampleProfile(),
  entitlement: { active: false, expiresAt: null, source: 'none' },
};

const visits = [
  ...screenVisits(records).map((visit) => ({ ...visit, records })),
  { path: 'pro', profile: lapsed, shows: /Subscribe for £2.99/ },
  { path: '', profile: null, shows: /Send code/ },
  { path: '', profile: { ...sampleProfile(), household: null }, shows: /Create household/ },
  { path: '', shows: /Add your first dog or cat/ },
];

test.each(visits)('/$path shows $shows', async ({ shows, ...start }) => {
  await renderPhoneApp(start);
  expect((await screen.findAllByText(shows))[0]).toBeOnTheScreen();
});

test('those visits reach every screen', () => {
  const visited = visits.map(
    ({ path }) => getStateFromPath(path, LINKING.config).routes.at(-1).name,
  );
  expect(visited).toEqual(expect.arrayContaining(SCREENS.map(([name]) => name)));
});
