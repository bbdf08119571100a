import { dayOf } from '@pfs/core/values/days';
import type { ImportPreview } from '../../data/files/import-file';
import { useFormats } from '../../hooks/use-formats';
import { countOf, listOf } from '../../text/grammar';
import { Card, Column } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';

/** What the import would bring, a line each. */
export function gainsOf({
  newPetNames,
  added,
  updated,
  newPhotos,
  newDeviceValues,
}: ImportPreview): string[] {
  const { meal = 0, symptom = 0, scan = 0, medicine = 0, dose = 0, ...others } = added;
  const otherCount = Object.values(others).reduce((total, count) => total + count, newDeviceValues);
  const counted = (count: number, noun: string, ending = '') =>
    count > 0 ? [countOf(count, noun) + ending] : [];
  return [
    ...(newPetNames.length > 0 ? [listOf(newPetNames)] : []),
    ...counted(meal, 'meal'),
    ...counted(symptom, 'symptom'),
    ...counted(scan, 'scan'),
    ...counted(medicine, 'medicine'),
    ...counted(dose, 'dose'),
    ...counted(otherCount, 'other record'),
    ...counted(newPhotos, 'photo'),
    ...counted(updated, 'record', ' with newer changes than yours'),
  ];
}

export function Preview({ preview }: { preview: ImportPreview }) {
  const formats = useFormats();
  const { householdName, exportedAt, held, deleted, returningPetNames, complete, hasPhotos } =
    preview;
  const gains = gainsOf(preview);
  const date = formats.date(dayOf(exportedAt, formats.timeZone));
  return (
    <Card gap="sm" role="status">
      <Heading>{gains.length > 0 ? 'This file would add' : 'Nothing new in this file'}</Heading>
      <Note>
        {householdName ? `${householdName} · ` : ''}Exported {date}
      </Note>
      <Column gap="xs">
        {gains.map((gain) => (
          <Text key={gain}>{gain}</Text>
        ))}
      </Column>
      {returningPetNames.map((name, place) => (
        <Note key={place} color="warning">
          {name} was deleted here, and comes back as on {date}. Later changes aren’t in this file,
          so check {name}’s sensitivities and medicines.
        </Note>
      ))}
      {held > 0 && <Note>Already here, and left alone: {countOf(held, 'record')}.</Note>}
      {deleted > 0 && (
        <Note>Deleted here since, and not brought back: {countOf(deleted, 'record')}.</Note>
      )}
      {!hasPhotos && <Note>A JSON export holds no photos.</Note>}
      {!complete && (
        <Note color="warning">It was made on a device that may have lacked some records.</Note>
      )}
    </Card>
  );
}
