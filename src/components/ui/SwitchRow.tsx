import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow title={title} description={description}>
      <Switch aria-label={title} value={value} onValueChange={onChange} />
    </ListRow>
  );
}
