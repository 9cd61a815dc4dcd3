import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { refreshPermission } from '@/stores/follows/deliveryStore';
import { simulatedBackgroundRefresh } from '../background/simulatedBackgroundRefresh';
import { simulatedNotifications } from '../notifications/simulatedNotifications';
import { replayScriptedDelay } from '../push/pushReplay';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;

export function AlertControls(): ReactElement {
  const permission = useStore(simulatedNotifications.store, (centre) => centre.permission);
  return (
    <>
      <Text variant="label">Notification permission</Text>
      <SegmentedControl
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(nextPermission) => {
          simulatedNotifications.store.setState({ permission: nextPermission });
          void refreshPermission(simulatedNotifications);
        }}
      />
      <Button
        variant="secondary"
        label="Replay a delay message"
        disabled={permission !== 'granted'}
        onPress={replayScriptedDelay}
      />
      <Button
        variant="secondary"
        label="Run background refresh"
        onPress={() => void simulatedBackgroundRefresh.runTask()}
      />
    </>
  );
}
