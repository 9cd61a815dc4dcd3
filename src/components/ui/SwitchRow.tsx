import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { getTint, PALETTES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/themeContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, description, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow title={title} description={description}>
      <Switch
        aria-label={title}
        hitSlop={SPACING.md}
        thumbColor={PALETTES.bright.card}
        trackColor={{ true: colors.accent, false: getTint(colors.secondary, 0.45) }}
        value={value}
        onValueChange={onChange}
      />
    </ListRow>
  );
}
