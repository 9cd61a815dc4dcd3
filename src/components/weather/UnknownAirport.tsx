import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';

const MAX_CODE_LENGTH = 8;

/** `code` comes from a link, so it can be any text. */
export function UnknownAirport({ code, onBack }: { code: string; onBack?: () => void }): ReactElement {
  const navigation = useNavigation();
  const shownCode = code.length > MAX_CODE_LENGTH ? `${code.slice(0, MAX_CODE_LENGTH)}…` : code;
  return (
    <>
      <ScreenHeader title="Airport" onBack={onBack} />
      <ScrollContent>
        <EmptyState
          icon={MapPinOff}
          title="Airport not found"
          message={`No airport has the code “${shownCode.toUpperCase()}”. Try searching by name or city.`}
        >
          <Button label="Search airports" icon={Search} onPress={() => navigation.navigate('AirportSearch')} />
        </EmptyState>
      </ScrollContent>
    </>
  );
}
