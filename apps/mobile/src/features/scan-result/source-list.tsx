import { allListed } from '@pfs/core/food/product';
import { removeSource } from '@pfs/core/reading/scan/corrections';
import { sourcesOfKind, type Scan, type Source } from '@pfs/core/reading/scan/scan';
import { oldestFirst, unique } from '@pfs/core/values/lists';
import { Fragment, useState } from 'react';
import type { ShownScan } from '../../data/scans/scan-records';
import { useProGate } from '../../hooks/use-pro-gate';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';
import { LISTERS } from './source';
import { useScanEdits } from './use-scan-edits';

function nameOf(source: Source, scan: Scan): string {
  switch (source.kind) {
    case 'photo':
      return `Photo ${sourcesOfKind(scan, 'photo').indexOf(source) + 1}`;
    case 'typed':
      return 'Typed text';
    case 'catalogue':
      return LISTERS[source.listing.source];
    case 'model':
      return 'An AI model’s reading';
  }
}

function contentsOf(source: Source): string {
  const rivals = source.kind === 'catalogue' ? source.listing.disagreeing : [];
  const items = [source.product, ...rivals].flatMap((product) => [
    ...allListed(product),
    ...product.namedElsewhere,
  ]);
  return unique(items).join(', ') || 'No list of its own';
}

/** Every source is checked until its owner removes it here. */
export function SourceList(shown: ShownScan) {
  const { scan } = shown;
  const { edit } = useScanEdits(shown);
  const { gated } = useProGate();
  const [isOpen, setOpen] = useState(false);
  const dialog = useDialog();

  async function remove(source: Source) {
    const prompt = {
      title: 'Remove this source?',
      message: 'It will no longer be kept or checked.',
    };
    if (await dialog.confirm({ ...prompt, confirmLabel: 'Remove', danger: true }))
      await edit((seen) => removeSource(seen, source.id));
  }

  if (scan.sources.length < 2) return null;
  if (!isOpen)
    return (
      <Button
        label={`See the ${scan.sources.length} sources`}
        variant="plain"
        onPress={() => setOpen(true)}
      />
    );

  return (
    <Card gap="sm">
      <Heading>Sources</Heading>
      <Note>All of these are checked. Remove one only if it isn’t of this food.</Note>
      {oldestFirst(scan.sources).map((source) => (
        <Fragment key={source.id}>
          <Divider />
          <Row>
            <Column grow>
              <Text variant="bodyStrong">{nameOf(source, scan)}</Text>
            </Column>
            <Button
              label="Remove"
              spokenLabel={`Remove ${nameOf(source, scan)}`}
              variant="plain"
              {...gated(() => remove(source))}
            />
          </Row>
          <Note>{contentsOf(source)}</Note>
        </Fragment>
      ))}
    </Card>
  );
}
