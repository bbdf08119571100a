import { dayOf } from '@pfs/core/values/days';
import type { UnitSystem } from '@pfs/core/values/units';
import { useMemo, type ReactNode } from 'react';
import { loadUnitSystem } from '../data/unit-preference';
import { useClock } from '../hooks/use-clock';
import { FormatsContext, TodayContext } from '../hooks/use-formats';
import { useLiveQuery } from '../hooks/use-live-query';
import { usePlatform } from '../hooks/use-platform';
import { createFormats } from '../text/formats';
import { Loaded } from '../ui/states';

/** Gives screens the user's units, and the phone's time zone and day as they change. */
export function LocaleScope({ children }: { children: ReactNode }) {
  const { locale } = usePlatform();
  const units = useLiveQuery({
    key: ['units'],
    load: ({ local }) => loadUnitSystem(local, locale),
  });
  return (
    <Loaded query={units}>
      {(unitSystem) => <Localised unitSystem={unitSystem}>{children}</Localised>}
    </Loaded>
  );
}

export function Localised({
  unitSystem,
  children,
}: {
  unitSystem: UnitSystem;
  children: ReactNode;
}) {
  const { locale } = usePlatform();
  const timeZone = useClock((clock) => clock.timeZone());
  const today = useClock((clock) => dayOf(clock.now(), timeZone));
  const formats = useMemo(
    () => createFormats({ locale, timeZone, unitSystem }),
    [locale, timeZone, unitSystem],
  );
  return (
    <FormatsContext value={formats}>
      <TodayContext value={today}>{children}</TodayContext>
    </FormatsContext>
  );
}
