import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { StackedPage } from '@/components/ui/StackedPage';
import { Text } from '@/components/ui/Text';
import LICENCES from '@/lib/about/licences.generated.json';

export function LicencesScreen(): ReactElement {
  const [selectedEntry, setSelectedEntry] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <StackedPage title="Licences" subtitle="Open-source software and fonts in Rampside">
      <RowGroup>
        {LICENCES.map((entry) => (
          <ListRow
            key={entry.name}
            title={entry.name}
            description={entry.licence}
            onPress={() => setSelectedEntry(entry)}
          />
        ))}
      </RowGroup>
      {selectedEntry && (
        <Sheet title={selectedEntry.name} isOpen onClose={() => setSelectedEntry(null)}>
          <Text variant="support" selectable>
            {selectedEntry.text ?? `Published under the ${selectedEntry.licence} licence.`}
          </Text>
        </Sheet>
      )}
    </StackedPage>
  );
}
