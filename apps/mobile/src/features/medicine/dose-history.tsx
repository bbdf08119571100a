import { wasGiven } from '@pfs/core/diary/medicine/records';
import { doubledDoses } from '@pfs/core/diary/medicine/spacing';
import type { Stored } from '@pfs/core/sync/record-types';
import { groupByDay } from '@pfs/core/values/group-by-day';
import { loggedDay } from '@pfs/core/values/moment';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useDayPages } from '../../hooks/use-day-pages';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useAuthorName } from '../../hooks/use-session';
import { DayGroup, DayList } from '../../ui/day-list';
import { LogRow } from '../../ui/log-row';
import { EmptyState, Loaded } from '../../ui/states';

const DOUBLED = { label: 'Logged twice', tone: 'danger', icon: CircleAlert } as const;

export function DoseHistory({ petId, children }: { petId: string; children: ReactNode }) {
  const formats = useFormats();
  const today = useToday();
  const { query, paging } = useDayPages('dose', petId);
  return (
    <Loaded query={query}>
      {(log) => {
        const doubled = new Set(doubledDoses(log).flat());
        return (
          <DayList
            days={groupByDay(log, (dose) => loggedDay(dose, formats.timeZone)).map(
              ([day, doses]) => ({ day, doses }),
            )}
            renderDay={({ day, doses }) => (
              <DayGroup title={formats.relativeDay(day, today)}>
                {doses.map((dose) => (
                  <DoseRow key={dose.id} dose={dose} isDoubled={doubled.has(dose)} />
                ))}
              </DayGroup>
            )}
            {...paging}
            header={children}
            empty={<EmptyState icon={Pill} title="No doses logged yet" />}
            footnote="The app keeps what your vet told you to give. It never suggests or changes a dose."
          />
        );
      }}
    </Loaded>
  );
}

function DoseRow({ dose, isDoubled }: { dose: Stored<'dose'>; isDoubled: boolean }) {
  const navigation = useNavigation();
  const { id, petId, name, amount, note, authorId, syncState } = dose;
  return (
    <LogRow
      title={`${name} · ${wasGiven(dose) ? amount : 'skipped'}`}
      detail={`${useFormats().loggedTime(dose)} by ${useAuthorName()(authorId)}`}
      note={note}
      badges={isDoubled ? [DOUBLED] : []}
      syncState={syncState}
      onPress={() => navigation.navigate('LogEntry', { petId, kind: 'dose', recordId: id })}
    />
  );
}
