import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';

interface MissingReportProps {
  title: string;
  explanation: string;
  color?: ColorName;
}

export function MissingReport({ title, explanation, color }: MissingReportProps): ReactElement {
  return (
    <View>
      <Text variant="strong" color={color}>
        {title}
      </Text>
      <Text variant="support">{explanation}</Text>
    </View>
  );
}
