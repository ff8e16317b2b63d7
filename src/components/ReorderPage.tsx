import { t } from '@lingui/core/macro';
import { type ComponentProps, lazy, type ReactElement, Suspense } from 'react';
import { goBack } from '@/lib/navigation';
import { Button } from './Button';
import { Skeleton } from './Loaded';
import { Page, PageBody } from './Page';

const ReorderList = lazy(() => import('./ReorderList'));

/** A step inside a route if `onDone` is given, else a route of its own. */
export function ReorderPage({
  onDone,
  ...list
}: ComponentProps<typeof ReorderList> & { onDone?: () => void }): ReactElement {
  return (
    <Page
      title={t`Reorder`}
      subtitle={t`Drag a handle, or use the arrows`}
      onBack={onDone}
      scroll={false}
      footer={<Button label={t`Done`} icon="check" onPress={onDone ?? goBack} grow />}
    >
      <Suspense
        fallback={
          <PageBody>
            <Skeleton />
          </PageBody>
        }
      >
        <ReorderList {...list} />
      </Suspense>
    </Page>
  );
}
