import { careDay, type CareKind } from '@pfs/core/diary/care/care';
import type { Stored } from '@pfs/core/sync/record-types';
import { groupByDay } from '@pfs/core/values/group-by-day';
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { loadNextDoses } from '../../data/care/care-log';
import { loadRecentWeighings } from '../../data/care/weighings';
import { useDayPages } from '../../hooks/use-day-pages';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useProGate } from '../../hooks/use-pro-gate';
import { useAuthorName } from '../../hooks/use-session';
import { CARE_NAMES, careDetailText } from '../../text/care';
import { Button } from '../../ui/button';
import { DayGroup, DayList } from '../../ui/day-list';
import type { Glyph } from '../../ui/icon';
import { LogRow } from '../../ui/log-row';
import { Footer } from '../../ui/page';
import { EmptyState, Loaded } from '../../ui/states';
import { NextDoses } from './vaccination-notice';
import { WeightCard } from './weight-card';

const CARE_ICONS: Record<CareKind, Glyph> = {
  walk: Footprints,
  weight: Weight,
  vaccination: Syringe,
};

export function CareSegment({ pet, header }: { pet: Stored<'pet'>; header: ReactNode }) {
  const navigation = useNavigation();
  const today = useToday();
  const { gated } = useProGate();
  const overview = useLiveQuery({
    key: ['care-overview', pet.id, pet.weightGoal, today],
    load: async ({ records }) => ({
      weighings: await loadRecentWeighings(records, pet),
      doses: await loadNextDoses(records, pet.id, today),
    }),
  });
  const kind = pet.species === 'dog' ? 'walk' : 'weight';

  return (
    <>
      <Loaded query={overview}>
        {({ weighings, doses }) => (
          <CareLog petId={pet.id}>
            {header}
            <WeightCard pet={pet} weighings={weighings} />
            <NextDoses petId={pet.id} doses={doses} />
          </CareLog>
        )}
      </Loaded>
      <Footer>
        <Button
          label="Add care"
          icon={Plus}
          {...gated(() => navigation.navigate('LogEntry', { petId: pet.id, kind }))}
        />
      </Footer>
    </>
  );
}

function CareLog({ petId, children }: { petId: string; children: ReactNode }) {
  const formats = useFormats();
  const today = useToday();
  const { query, paging } = useDayPages('care', petId);
  return (
    <Loaded query={query}>
      {(log) => (
        <DayList
          days={groupByDay(log, (care) => careDay(care, formats.timeZone)).map(
            ([day, records]) => ({ day, records }),
          )}
          renderDay={({ day, records }) => (
            <DayGroup title={formats.relativeDay(day, today)}>
              {records.map((care) => (
                <CareRow key={care.id} care={care} />
              ))}
            </DayGroup>
          )}
          {...paging}
          header={children}
          empty={
            <EmptyState
              icon={Footprints}
              title="No care logged yet"
              detail="Keep walks, weights and vaccinations here."
            />
          }
        />
      )}
    </Loaded>
  );
}

function CareRow({
  care: { id, petId, detail, authorId, syncState, ...moment },
}: {
  care: Stored<'care'>;
}) {
  const navigation = useNavigation();
  const formats = useFormats();
  const author = useAuthorName()(authorId);
  const { kind } = detail;
  return (
    <LogRow
      icon={CARE_ICONS[kind]}
      title={`${CARE_NAMES[kind]} · ${careDetailText(detail, formats)}`}
      detail={`${kind === 'vaccination' ? 'Logged' : formats.loggedTime(moment)} by ${author}`}
      syncState={syncState}
      onPress={() => navigation.navigate('LogEntry', { petId, kind, recordId: id })}
    />
  );
}
