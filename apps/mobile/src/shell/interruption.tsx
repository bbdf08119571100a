import type { ComponentProps } from 'react';
import { APP_NAME } from '../text/app';
import { Page, type PageProps } from '../ui/page';
import { EmptyState } from '../ui/states';

/** Takes the whole app's place, and says why. */
export function Interruption({
  footer,
  ...props
}: ComponentProps<typeof EmptyState> & Pick<PageProps, 'footer'>) {
  return (
    <Page title={APP_NAME} footer={footer}>
      <EmptyState {...props} />
    </Page>
  );
}
