import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RADIUS } from '@/theme/metrics';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { createThemedStyles } from '@/theme/themeContext';

/** A banner on an opaque ground, so that it reads over the map. */
export function MapNotice(props: ComponentProps<typeof Banner>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Banner {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    notice: { borderRadius: RADIUS.button, backgroundColor: colors.card, boxShadow: MAP_CONTROL_SHADOW },
  }),
);
