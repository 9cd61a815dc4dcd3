import type { ReactElement } from 'react';
import { NotificationsSection } from '@/components/follows/NotificationsSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { LimitsSection } from '@/components/settings/LimitsSection';
import { MapSection } from '@/components/settings/MapSection';
import { UnitsSection } from '@/components/settings/UnitsSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function SettingsScreen(): ReactElement {
  return (
    <Screen isBelowTabBar>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <AppearanceSection />
        <UnitsSection />
        <LimitsSection />
        <MapSection />
        <NotificationsSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
