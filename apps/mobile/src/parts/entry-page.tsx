import type { Kept } from '@pfs/core/values/kept';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useProGate } from '../hooks/use-pro-gate';
import { useAuthorName } from '../hooks/use-session';
import { PRO_NEEDED } from '../text/saving';
import { Button } from '../ui/button';
import { Form } from '../ui/form/form';
import type { FormState } from '../ui/form/use-form';
import { Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Footer, PageScroll } from '../ui/page';
import { SyncMark } from '../ui/sync-mark';
import { Note } from '../ui/text';

interface EntryPageProps<Values extends FormikValues> {
  form: FormState<Values>;
  /** Null for a new entry. */
  record: Kept<object> | null;
  onDelete: () => unknown;
  /** Stays in view above the buttons, wherever the form is scrolled to. */
  alert?: ReactNode;
  children: ReactNode;
}

/** The frame of an entry's form. Without Pro it is read-only, and Delete works. */
export function EntryPage<Values extends FormikValues>({
  form,
  record,
  onDelete,
  alert,
  children,
}: EntryPageProps<Values>) {
  const { isPro, gated } = useProGate();
  const authorName = useAuthorName();
  // With nothing to save, a purchase only opens the form for editing.
  const action =
    isPro || form.dirty || !record
      ? { label: 'Save', ...gated(form.submit) }
      : { label: 'Edit', ...gated(() => undefined) };
  return (
    <Form form={form} readOnly={!isPro}>
      <PageScroll>
        {record?.syncState === 'refused' && <SyncMark state="refused" />}
        {children}
        {record && <Note>Logged by {authorName(record.authorId)}</Note>}
      </PageScroll>
      <Footer>
        {alert}
        {!isPro && form.dirty && <Notice tone="warning" message={PRO_NEEDED} />}
        <Row gap="sm" align="stretch">
          {record && <Button label="Delete" variant="danger" onPress={onDelete} />}
          <Button grow {...action} />
        </Row>
      </Footer>
    </Form>
  );
}
