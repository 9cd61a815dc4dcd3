import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/app/BrandMark';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { EraseDataSheet } from './EraseDataSheet';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <RowGroup>
        <ListRow icon={RadioTower} title="Data sources" onPress={() => navigation.navigate('DataSources')} />
        <ListRow icon={TriangleAlert} title="Disclaimer" onPress={() => navigation.navigate('Disclaimer')} />
        <ListRow icon={ShieldCheck} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow icon={ScrollText} title="Licences" onPress={() => navigation.navigate('Licences')} />
      </RowGroup>
      <RowGroup>
        <ListRow icon={Trash} color="urgent" title="Erase all data" onPress={() => setIsEraseSheetOpen(true)} />
      </RowGroup>
      <View style={styles.version}>
        <BrandMark size={40} />
        <Text variant="support">Rampside {Constants.expoConfig?.version}</Text>
      </View>
      <EraseDataSheet isOpen={isEraseSheetOpen} onClose={() => setIsEraseSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ version: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg } });
