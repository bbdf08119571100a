import type { ComponentProps } from 'react';
import { APP_NAME } from '../text/app';
import { Page } from '../ui/page';
import { EmptyState } from '../ui/states';

/** Takes the whole app's place, and says why. */
export function Interruption(props: ComponentProps<typeof EmptyState>) {
  return (
    <Page title={APP_NAME}>
      <EmptyState {...props} />
    </Page>
  );
}
