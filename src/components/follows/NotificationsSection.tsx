import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAllowNotifications } from '@/hooks/follows/useAllowNotifications';
import { useDeliveryStore } from '@/stores/follows/deliveryStore';
import { setDefaultThreshold, useFollowStore } from '@/stores/follows/followStore';
import { ThresholdRow } from './ThresholdRow';

const PERMISSION_TEXTS = {
  granted: { label: 'Allowed', color: 'good', description: 'Change in system settings' },
  denied: { label: 'Off', color: 'warning', description: 'Turn on in system settings' },
  undetermined: { label: 'Not set', color: 'secondary', description: 'Asked at your first bell' },
} as const;

export function NotificationsSection(): ReactElement {
  const { permission, mayBeLate } = useDeliveryStore();
  const thresholdMin = useFollowStore((follows) => follows.defaultThresholdMin);
  const allowNotifications = useAllowNotifications();
  const { label, color, description } = PERMISSION_TEXTS[permission ?? 'undetermined'];
  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      <RowGroup>
        <ListRow title="Permission" description={description} onPress={allowNotifications}>
          <Pill label={label} color={color} />
        </ListRow>
        {mayBeLate && (
          <ListRow
            title="Alerts may be late"
            color="warning"
            description="While the app is closed, your follows are checked only now and then. Rampside keeps trying to restore prompt alerts."
          />
        )}
        <ThresholdRow
          title="Delay threshold"
          description="For new bells"
          thresholdMin={thresholdMin}
          onChange={setDefaultThreshold}
        />
      </RowGroup>
    </>
  );
}
