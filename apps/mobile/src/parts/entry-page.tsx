import type { Stored } from '@pfs/core/sync/record-types';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useProGate } from '../hooks/use-pro-gate';
import { useAuthorName } from '../hooks/use-session';
import { Button } from '../ui/button';
import { Form } from '../ui/form/form';
import type { FormState } from '../ui/form/use-form';
import { Row } from '../ui/layout';
import { Footer, PageScroll } from '../ui/page';
import { SyncMark } from '../ui/sync-mark';
import { Note } from '../ui/text';

interface EntryPageProps<Values extends FormikValues> {
  form: FormState<Values>;
  /** Null for a new entry. */
  record: Stored<'meal' | 'care'> | null;
  onDelete: () => unknown;
  children: ReactNode;
}

/** The frame of a meal's or care record's form. Without Pro it is read-only, and Delete works. */
export function EntryPage<Values extends FormikValues>({
  form,
  record,
  onDelete,
  children,
}: EntryPageProps<Values>) {
  const { isPro, gated } = useProGate();
  const authorName = useAuthorName();
  // Tapped while locked, a purchase only opens the form for editing.
  const save = gated(() => isPro && form.submit());
  return (
    <Form form={form} readOnly={!isPro}>
      <PageScroll>
        {record?.syncState === 'refused' && <SyncMark state="refused" />}
        {children}
        {record && <Note>Logged by {authorName(record.authorId)}</Note>}
      </PageScroll>
      <Footer>
        <Row gap="sm" align="stretch">
          {record && <Button label="Delete" variant="danger" onPress={onDelete} />}
          <Button grow label={isPro || form.dirty || !record ? 'Save' : 'Edit'} {...save} />
        </Row>
      </Footer>
    </Form>
  );
}
