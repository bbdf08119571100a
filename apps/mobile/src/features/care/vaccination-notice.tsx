import type { NextDose } from '@pfs/core/diary/care/vaccinations';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import { loadNextDoses } from '../../data/care/care-log';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useProGate } from '../../hooks/use-pro-gate';
import { nextDoseText } from '../../text/care';
import { Button } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { listRow, RowGroup, Section } from '../../ui/list-row';
import { Note, Text } from '../../ui/text';

const PRESSING = {
  overdue: { label: 'Overdue', tone: 'danger' },
  due: { label: 'Due soon', tone: 'warning' },
} as const;

export function NextDoses({ petId, doses }: { petId: string; doses: NextDose[] }) {
  const navigation = useNavigation();
  const { gated } = useProGate();
  const formats = useFormats();
  if (doses.length === 0) return null;
  return (
    <Section title="Next vaccinations">
      <RowGroup>
        {doses.map(({ name, dueOn, status }) => (
          <Row key={name} stacks style={listRow}>
            <Column gap="none" grow>
              <Text>{name}</Text>
              <Note>Due {formats.date(dueOn)}</Note>
              {status !== 'later' && <Badge {...PRESSING[status]} />}
            </Column>
            {status !== 'later' && (
              <Button
                label="Given"
                spokenLabel={`Given: ${name}`}
                variant="secondary"
                {...gated(() =>
                  navigation.navigate('LogEntry', { petId, kind: 'vaccination', vaccine: name }),
                )}
              />
            )}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

export function VaccinationNotice({ pet }: { pet: Stored<'pet'> }) {
  const today = useToday();
  const formats = useFormats();
  const { data: doses = [] } = useLiveQuery({
    key: ['next-doses', pet.id, today],
    load: ({ records }) => loadNextDoses(records, pet.id, today),
  });
  return doses.map(
    (dose) =>
      dose.status !== 'later' && (
        <Badge
          key={dose.name}
          icon={Syringe}
          tone={PRESSING[dose.status].tone}
          label={nextDoseText(dose, formats)}
        />
      ),
  );
}
