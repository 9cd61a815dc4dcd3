import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAtisName } from '@/lib/weather/atisReports';
import type { AtisSummary } from '@/lib/weather/weatherSummary';
import { isAtisUnread, useAtisReadStore } from '@/stores/atisReadStore';
import { createThemedStyles } from '@/theme/themeContext';
import { LabelledTile } from './LabelledTile';

const TYPE_CAPTIONS = { arrival: 'Arr', departure: 'Dep', combined: 'ATIS' };
const DOT_SIZE = 12;

/** A dot marks a letter that the user has not opened. */
export function AtisLetterTile({ atis: { report, isOld } }: { atis: AtisSummary }): ReactElement {
  const styles = useStyles();
  const isUnread = useAtisReadStore((state) => isAtisUnread(state, report));
  const label = [formatAtisName(report), isOld && 'old', isUnread && 'unread'].filter(Boolean).join(', ');
  return (
    <LabelledTile
      role="img"
      aria-label={label}
      value={report.letter ?? '–'}
      caption={TYPE_CAPTIONS[report.type]}
      color={isOld ? 'warning' : 'foreground'}
    >
      {isUnread && <View style={styles.unreadDot} />}
    </LabelledTile>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    unreadDot: {
      position: 'absolute',
      top: -3,
      right: -3,
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.accent,
    },
  }),
);
