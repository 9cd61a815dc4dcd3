import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { simulatedLocation } from '../location/simulatedLocation';

const STATE_OPTIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'unavailable', label: 'No fix' },
] as const;

export function LocationControl(): ReactElement {
  const [state, setState] = useState(simulatedLocation.getState);
  return (
    <>
      <Text variant="label">Location</Text>
      <SegmentedControl
        label="Location"
        options={STATE_OPTIONS}
        value={state}
        onChange={(nextState) => {
          simulatedLocation.setState(nextState);
          setState(nextState);
        }}
      />
    </>
  );
}
