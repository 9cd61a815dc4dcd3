import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { DELAY_THRESHOLD_RANGE_MIN } from '@/stores/follows/followStore';

interface ThresholdRowProps {
  description: string;
  thresholdMin: number;
  onChange: (thresholdMin: number) => void;
}

export function ThresholdRow({ description, thresholdMin, onChange }: ThresholdRowProps): ReactElement {
  return (
    <ListRow title="Delay threshold" description={description}>
      <Stepper
        label="delay threshold"
        range={DELAY_THRESHOLD_RANGE_MIN}
        value={thresholdMin}
        formatValue={(minutes) => `${minutes} min`}
        onChange={onChange}
      />
    </ListRow>
  );
}
