import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { DELAY_THRESHOLD_RANGE_MIN } from '@/stores/follows/followStore';

interface ThresholdRowProps {
  title: string;
  description?: string;
  thresholdMin: number;
  onChange: (thresholdMin: number) => void;
}

export function ThresholdRow({ title, description, thresholdMin, onChange }: ThresholdRowProps): ReactElement {
  return (
    <ListRow title={title} description={description}>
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
