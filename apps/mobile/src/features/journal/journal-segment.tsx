import type { Stored } from '@pfs/core/sync/record-types';
import { groupByDay } from '@pfs/core/values/group-by-day';
import { loggedDay } from '@pfs/core/values/moment';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo, type ReactNode } from 'react';
import { useDayPages } from '../../hooks/use-day-pages';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { JOURNAL_DISCLAIMER } from '../../text/feeding';
import { Button } from '../../ui/button';
import { DayList } from '../../ui/day-list';
import { Footer } from '../../ui/page';
import { EmptyState, Loaded } from '../../ui/states';
import { DraftRows } from './draft-rows';
import { JournalDay } from './journal-day';
import { useWeek, WeekChart } from './week-chart';

interface JournalSegmentProps {
  pet: Stored<'pet'>;
  renderLinks: (journal: { isEmpty: boolean }) => ReactNode;
}

export function JournalSegment({ pet, renderLinks }: JournalSegmentProps) {
  const navigation = useNavigation();
  const { timeZone } = useFormats();
  const { gated } = useProGate();
  const week = useWeek(pet);
  const { query, paging } = useDayPages(['meal', 'symptom'], pet.id);
  const days = useMemo(
    () =>
      groupByDay(query.data ?? [], (entry) => loggedDay(entry, timeZone)).map(([day, entries]) => ({
        day,
        entries,
      })),
    [query.data, timeZone],
  );

  return (
    <>
      {/* The list waits for the chart's figures, or its rows would jump down under a finger. */}
      <Loaded<unknown> query={week.data ? query : week}>
        {() => (
          <DayList
            days={days}
            renderDay={(day) => <JournalDay pet={pet} {...day} />}
            {...paging}
            header={
              <>
                {week.data && <WeekChart {...week.data} />}
                <DraftRows petId={pet.id} />
                {renderLinks({ isEmpty: days.length === 0 })}
              </>
            }
            empty={
              <EmptyState
                icon={Utensils}
                title="No meals yet"
                detail={`Log what ${pet.name} eats, and any reaction to it.`}
              />
            }
            footnote={JOURNAL_DISCLAIMER}
          />
        )}
      </Loaded>
      <Footer>
        <Button
          label="Add meal"
          icon={Plus}
          {...gated(() => navigation.navigate('LogEntry', { petId: pet.id }))}
        />
      </Footer>
    </>
  );
}
