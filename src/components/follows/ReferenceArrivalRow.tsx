import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { DAY_MS, formatLocalTime, MINUTE_MS } from '@/lib/format/time';

const STEP_MS = 5 * MINUTE_MS;

interface ReferenceArrivalRowProps {
  etaMs: number;
  arrivalMs: number;
  onChange: (arrivalMs: number) => void;
}

export function ReferenceArrivalRow({ etaMs, arrivalMs, onChange }: ReferenceArrivalRowProps): ReactElement {
  /** Timetables use multiples of five minutes, so the first step from the estimate ends on one. */
  function stepTo(steppedMs: number): void {
    const round = steppedMs > arrivalMs ? Math.floor : Math.ceil;
    onChange(round(steppedMs / STEP_MS) * STEP_MS);
  }

  return (
    <ListRow title="Due to land" description="In your time zone">
      <Stepper
        label="arrival time"
        range={{ min: etaMs - DAY_MS / 2, max: etaMs + DAY_MS / 2, step: STEP_MS }}
        value={arrivalMs}
        formatValue={(timeMs) => formatLocalTime(timeMs)}
        onChange={stepTo}
      />
    </ListRow>
  );
}
