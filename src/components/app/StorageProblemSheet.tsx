import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dismissStorageProblem, useStorageProblemStore, type StorageProblem } from '@/services/storage/storageProblems';

const EXPLANATIONS: Record<StorageProblem, { title: string; message: string }> = {
  corrupt: {
    title: 'Some saved data was damaged',
    message: 'Rampside set the damaged part aside and kept everything else. Check your pins and settings.',
  },
  protected: {
    title: 'Some saved data can’t be opened',
    message:
      'It may be from a newer version of Rampside. It is left untouched, so changes to it won’t be saved. Update or restart the app to get it back.',
  },
  unsaved: {
    title: 'Your changes weren’t saved',
    message: 'This device may be out of storage. What you saved earlier is intact. Free up some space and try again.',
  },
};

export function StorageProblemSheet(): ReactElement | null {
  const problem = useStorageProblemStore((state) => state.problem);
  if (!problem) return null;
  const { title, message } = EXPLANATIONS[problem];
  return (
    <Sheet title={title} isOpen onClose={dismissStorageProblem}>
      <Text color="secondary">{message}</Text>
      <Button label="OK" onPress={dismissStorageProblem} />
    </Sheet>
  );
}
