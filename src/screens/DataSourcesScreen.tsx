import { Fragment, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StackedPage } from '@/components/ui/StackedPage';
import { DATA_SOURCE_GROUPS } from '@/lib/about/dataSources';

export function DataSourcesScreen(): ReactElement {
  return (
    <StackedPage title="Data sources" subtitle="None of them endorses Rampside">
      {DATA_SOURCE_GROUPS.map(({ title, sources }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <RowGroup>
            {sources.map(({ name, credit, url }) => (
              <ListRow key={name} title={name} description={credit} onPress={() => void Linking.openURL(url)} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </StackedPage>
  );
}
