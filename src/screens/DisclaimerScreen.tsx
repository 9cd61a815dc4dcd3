import type { ReactElement } from 'react';
import { DisclaimerList } from '@/components/app/Disclaimer';
import { StackedPage } from '@/components/ui/StackedPage';

export function DisclaimerScreen(): ReactElement {
  return (
    <StackedPage title="Disclaimer" subtitle="Use official sources before you fly">
      <DisclaimerList />
    </StackedPage>
  );
}
