import { MAX_TIMES_A_DAY } from '@pfs/core/diary/medicine/records';
import { daysBetween } from '@pfs/core/values/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/use-formats';
import { countOf } from '../../text/grammar';
import { clockName } from '../../text/medicine';
import { Field } from '../../ui/form/field';
import { FormChoice, FormMoment, FormNumber, useFormField } from '../../ui/form/form';
import { Halves, Row } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { useLargeText } from '../../ui/theme';
import { HOURS, spreadTimes, type MedicineEntry } from './medicine-entry';

const KINDS = [
  { value: 'daily', label: 'Every day' },
  { value: 'interval', label: 'Less often' },
  { value: 'as-needed', label: 'As needed' },
];
const UNITS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
];
const ENDS = [
  { value: false, label: 'Ongoing' },
  { value: true, label: 'Until a date' },
];
const TIMES_A_DAY = Array.from({ length: MAX_TIMES_A_DAY }, (_option, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function ScheduleFields({
  entry: { schedule, startDay, end, timeZone },
}: {
  entry: MedicineEntry;
}) {
  const deviceZone = useFormats().timeZone;
  const [openedZone] = useState(timeZone);
  const isInterval = schedule.kind === 'interval';
  const days = daysBetween(startDay, end.day) + 1;
  return (
    <>
      <FormChoice name="schedule.kind" label="How often" options={KINDS} />
      {schedule.kind === 'daily' && <DailyTimes />}
      {isInterval && <Interval />}
      {schedule.kind === 'as-needed' && <Limits />}
      {schedule.kind !== 'as-needed' && openedZone !== deviceZone && (
        <FormChoice
          name="timeZone"
          label="These times are in"
          hint="Changing this moves every dose. If your pet is travelling, ask your vet how to shift them."
          options={[openedZone, deviceZone].map((value) => ({ value, label: clockName(value) }))}
        />
      )}
      {(!isInterval || startDay === '') && (
        <FormMoment name="startDay" label="First day" mode="date" />
      )}
      <FormChoice name="end.isSet" label="For how long" options={ENDS} />
      {end.isSet && (
        <FormMoment
          name="end.day"
          label="Last day"
          mode="date"
          hint={days > 0 && !isInterval ? `A course of ${countOf(days, 'day')}` : undefined}
        />
      )}
    </>
  );
}

function DailyTimes() {
  const { value: times, readOnly, change } = useFormField<string[]>('schedule.times');
  const largeText = useLargeText();
  return (
    <>
      <Field label="Times a day">
        <Segmented
          label="Times a day"
          options={TIMES_A_DAY}
          value={times.length}
          disabled={readOnly}
          onChange={(count) => count !== times.length && change(spreadTimes(times[0] ?? '', count))}
        />
      </Field>
      <Row wrap spread gap="sm" align="flex-start">
        {times.map((_time, index) => (
          <View key={index} style={largeText ? styles.whole : styles.half}>
            <FormMoment
              name={`schedule.times.${index}`}
              label={times.length === 1 ? 'Time' : `Time ${index + 1}`}
              mode="time"
            />
          </View>
        ))}
      </Row>
    </>
  );
}

function Interval() {
  return (
    <>
      <FormNumber name="schedule.count" label="Every" inputMode="numeric" />
      <FormChoice
        name="schedule.unit"
        label="Days, weeks or months"
        hint="Counted from the day that each dose is given"
        options={UNITS}
      />
      <Halves>
        <FormMoment name="schedule.firstDueOn" label="Next dose" mode="date" />
        <FormMoment name="schedule.time" label="Remind at" mode="time" />
      </Halves>
    </>
  );
}

function Limits() {
  const optional = { inputMode: 'numeric', hint: 'If your vet gave a limit' } as const;
  return (
    <>
      <FormNumber
        name="schedule.gapHours"
        label="Least time between doses"
        unit={HOURS.symbol}
        {...optional}
      />
      <FormNumber name="schedule.mostADay" label="Most doses in 24 hours" {...optional} />
    </>
  );
}

const styles = StyleSheet.create({ half: { width: '48%' }, whole: { width: '100%' } });
