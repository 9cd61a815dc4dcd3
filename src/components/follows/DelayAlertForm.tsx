import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useFollow } from '@/hooks/follows/useFollow';
import { formatBoardTime } from '@/lib/boards/boardTime';
import type { DelayBasis } from '@/lib/follows/delayBasis';
import { getDelayOptions, type FollowSubject } from '@/lib/follows/followEntry';
import { useFollowStore } from '@/stores/follows/followStore';
import { ReferenceArrivalRow } from './ReferenceArrivalRow';
import { ThresholdRow } from './ThresholdRow';

interface DelayAlertFormProps {
  subject: FollowSubject;
  basis: DelayBasis;
  onDone: () => void;
}

function describeBasis(basis: DelayBasis, flightName: string): string {
  switch (basis.kind) {
    case 'board':
      return `${flightName} is scheduled for ${formatBoardTime(basis.scheduled)} on the Schiphol board. Delays count from that time.`;
    case 'estimate':
      return `Aircraft don’t broadcast their schedule. Confirm when ${flightName} is due, and delays count from that time.`;
    case 'none':
      return `${flightName} has no ${basis.hasRoute ? 'arrival estimate yet' : 'known route'}, so a delay can’t be measured. Only takeoff and landing notifications are possible.`;
  }
}

/** The content of the "Notify on delay" sheet. */
export function DelayAlertForm({ subject, basis, onDone }: DelayAlertFormProps): ReactElement {
  const { entry, enable, disable } = useFollow(subject);
  const defaultThresholdMin = useFollowStore((follows) => follows.defaultThresholdMin);
  // Read once, so that the form does not change while its sheet fades out.
  const [saved] = useState(() => getDelayOptions(entry));
  const [delayThresholdMin, setDelayThresholdMin] = useState(saved?.delayThresholdMin ?? defaultThresholdMin);
  const [chosenArrivalAt, setChosenArrivalAt] = useState(saved?.referenceArrivalAt ?? null);
  const referenceArrivalAt = chosenArrivalAt ?? (basis.kind === 'estimate' ? basis.eta : null);
  const isMeasurable = basis.kind !== 'none';

  function turnOn(): void {
    onDone();
    void enable({ notifyDelay: true, delayThresholdMin, referenceArrivalAt });
  }

  function turnOff(): void {
    onDone();
    disable('notifyDelay');
  }

  return (
    <>
      <Text color="secondary">{describeBasis(basis, subject.title)}</Text>
      {isMeasurable && (
        <RowGroup>
          {basis.kind === 'estimate' && (
            <ReferenceArrivalRow
              etaMs={Date.parse(basis.eta)}
              arrivalMs={Date.parse(chosenArrivalAt ?? basis.eta)}
              onChange={(arrivalMs) => setChosenArrivalAt(new Date(arrivalMs).toISOString())}
            />
          )}
          <ThresholdRow title="Late by at least" thresholdMin={delayThresholdMin} onChange={setDelayThresholdMin} />
        </RowGroup>
      )}
      <Text variant="support">
        {basis.kind === 'board' && 'A gate change or cancellation notifies too. '}
        {basis.kind === 'estimate' && 'The landing notifies too. '}
        Alerts can arrive several minutes late.
      </Text>
      {!saved && (
        <Button icon={BellRing} label={isMeasurable ? 'Notify me' : 'Notify on takeoff and landing'} onPress={turnOn} />
      )}
      {saved && isMeasurable && <Button label="Save" onPress={turnOn} />}
      {saved && <Button variant="secondary" label="Turn off" onPress={turnOff} />}
    </>
  );
}
