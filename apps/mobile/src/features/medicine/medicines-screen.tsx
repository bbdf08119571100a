import { isCurrent } from '@pfs/core/diary/medicine/courses';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { loadFinishedMedicines } from '../../data/medicine/regimens';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useProGate } from '../../hooks/use-pro-gate';
import { useReminderSettings } from '../../hooks/use-reminders';
import { NotificationsOffNotice } from '../../parts/notifications-off-notice';
import { WithPet } from '../../parts/with-pet';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { DoseHistory } from './dose-history';
import { DoubledNotice } from './doubled-notice';
import { MedicineCard } from './medicine-card';
import { courseText } from './medicine-text';
import { useMedication } from './use-medication';

const FINISHED_AT_FIRST = 3;

export function MedicinesScreen({ route: { params }, navigation }: ScreenProps<'Medicines'>) {
  const { petId } = params;
  const add = useProGate().gated(() => navigation.navigate('MedicineForm', { petId }));
  return (
    <WithPet petId={petId}>
      {(pet) => (
        <Screen
          title={`${pet.name}’s medicines`}
          scrolls={false}
          footer={<Button label="Add medicine" icon={Plus} {...add} />}
        >
          <DoseHistory key={petId} petId={petId}>
            <Current pet={pet} />
            <Finished petId={petId} />
          </DoseHistory>
        </Screen>
      )}
    </WithPet>
  );
}

function Current({ pet }: { pet: Stored<'pet'> }) {
  const today = useToday();
  const wantsReminders = useReminderSettings().data?.medicines;
  return (
    <Loaded query={useMedication(pet.id)}>
      {({ regimens, doses }) => {
        const current = regimens.filter(({ medicine }) => isCurrent(medicine, today));
        const isScheduled = current.some(({ medicine }) => medicine.schedule.kind !== 'as-needed');
        return (
          <>
            <DoubledNotice doses={doses} petName={pet.name} />
            {wantsReminders && isScheduled && <NotificationsOffNotice />}
            {current.map((regimen) => (
              <MedicineCard key={regimen.medicine.id} pet={pet} regimen={regimen} />
            ))}
          </>
        );
      }}
    </Loaded>
  );
}

function Finished({ petId }: { petId: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const formats = useFormats();
  const [count, setCount] = useState(FINISHED_AT_FIRST);
  const { data: finished = [] } = useLiveQuery({
    key: ['finished-medicines', petId, today, count],
    load: ({ records }) => loadFinishedMedicines(records, petId, today, count + 1),
    keepPrevious: true,
  });
  if (finished.length === 0) return null;
  return (
    <Section title="Finished">
      <RowGroup>
        {finished.slice(0, count).map((medicine) => (
          <ListRow
            key={medicine.id}
            icon={Pill}
            title={`${medicine.name} · ${medicine.amount}`}
            detail={courseText(medicine, today, formats)}
            onPress={() => navigation.navigate('MedicineForm', { petId, medicineId: medicine.id })}
          />
        ))}
      </RowGroup>
      {finished.length > count && (
        <Button
          label="Show earlier medicines"
          variant="plain"
          onPress={() => setCount(count * 4)}
        />
      )}
    </Section>
  );
}
