import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface StackedPageProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A screen of static content with a back button. */
export function StackedPage({ title, subtitle, children }: StackedPageProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
