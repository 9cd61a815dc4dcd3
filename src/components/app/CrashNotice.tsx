import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={Wrench}
          title="Something went wrong"
          message="Rampside couldn’t show this screen. Your pins, history and settings are still here."
        >
          <Button icon={RotateCw} label="Restart Rampside" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
