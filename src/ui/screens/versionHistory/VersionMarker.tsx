import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Version } from '../../../domain/version';
import { termMessages } from '../../../i18n/messages/terms';
import { Text } from '../../components/Text';
import { useMessages } from '../../hooks/useMessages';
import { TONES } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';

const MARKER_COLORS = {
  draft: TONES.warning,
  confirmed: { container: 'primary', content: 'onPrimary' },
  superseded: TONES.neutral,
} as const;

const MIN_DIAMETER = 36;

interface VersionMarkerProps {
  version: Version;
  /** Every marker reserves the width of the longest number, so that the timeline stays straight. */
  latestVersionNo: number;
}

export function VersionMarker({ version, latestVersionNo }: VersionMarkerProps): ReactNode {
  const { shortVersion } = useMessages(termMessages);
  const { container, content } = MARKER_COLORS[version.state];
  const backgroundColor = useColors()[container];
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      <Text variant="label" color={content} style={styles.number}>
        {shortVersion(version.versionNo)}
      </Text>
      <Text variant="label" style={[styles.number, styles.widthReference]}>
        {shortVersion(latestVersionNo)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: MIN_DIAMETER,
    minHeight: MIN_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: MIN_DIAMETER,
  },
  number: { fontVariant: ['tabular-nums'] },
  widthReference: { height: 0, opacity: 0 },
});
