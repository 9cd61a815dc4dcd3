import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEraseAllData } from '@/hooks/useEraseAllData';

interface EraseDataSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function EraseDataSheet({ isOpen, onClose }: EraseDataSheetProps): ReactElement {
  const erasure = useEraseAllData();
  return (
    <Sheet title="Erase all data?" isOpen={isOpen} onClose={onClose}>
      <Text color="secondary">
        This removes your pins, history, settings and saved reports from this device, and your follows from the server.
        It can’t be undone.
      </Text>
      {erasure.isError && (
        <Banner
          color="urgent"
          message="Nothing was erased, because your follows couldn’t be removed from the server. Check your connection and try again."
        />
      )}
      <Button
        variant="destructive"
        label="Erase everything"
        isLoading={erasure.isPending}
        onPress={() => erasure.mutate()}
      />
      <Button variant="secondary" label="Keep my data" onPress={onClose} />
    </Sheet>
  );
}
