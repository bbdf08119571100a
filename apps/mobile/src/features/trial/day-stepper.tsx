import { addDays } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormats, useToday } from '../../hooks/use-formats';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface DayStepperProps {
  day: Day;
  days: [first: Day, last: Day];
  onChange: (day: Day) => void;
}

export function DayStepper({ day, days: [first, last], onChange }: DayStepperProps) {
  const formats = useFormats();
  const today = useToday();
  const step = (days: number) => () => onChange(addDays(day, days));
  return (
    <Row spread>
      <IconButton
        label="Day before"
        icon={ChevronLeft}
        disabled={day <= first}
        onPress={step(-1)}
      />
      <Text variant="bodyStrong" centered aria-live="polite">
        {formats.relativeDay(day, today)}
      </Text>
      <IconButton label="Day after" icon={ChevronRight} disabled={day >= last} onPress={step(1)} />
    </Row>
  );
}
