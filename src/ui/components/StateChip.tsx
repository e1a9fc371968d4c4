import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VersionState } from '../../domain/version';
import { termMessages } from '../../i18n/messages/terms';
import { useMessages } from '../hooks/useMessages';
import { TONES, type Tone } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const STATE_APPEARANCE: Record<VersionState, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'warning', icon: 'pencil-outline' },
  confirmed: { tone: 'accent', icon: 'lock' },
  superseded: { tone: 'neutral', icon: 'history' },
};

interface StateChipProps {
  state: VersionState | 'none';
  /** Shown before the state, as on a project card. */
  docTypeName?: string;
}

export function StateChip({ state, docTypeName }: StateChipProps): ReactNode {
  const colors = useColors();
  const terms = useMessages(termMessages);
  const appearance = state === 'none' ? null : STATE_APPEARANCE[state];
  const { container, content } = TONES[appearance?.tone ?? 'neutral'];
  return (
    <View
      style={[
        styles.chip,
        appearance
          ? { backgroundColor: colors[container], borderColor: colors[container] }
          : { borderColor: colors.outline, borderStyle: 'dashed' },
      ]}
    >
      {appearance && <Icon name={appearance.icon} size={13} color={content} />}
      {docTypeName !== undefined && (
        <Text variant="chip" color={content} numberOfLines={1}>
          {docTypeName}
        </Text>
      )}
      <Text variant="chipLabel" color={content} style={docTypeName !== undefined && styles.state}>
        {terms.state[state]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.chip,
    borderWidth: 1,
  },
  state: { flexShrink: 0 },
});
