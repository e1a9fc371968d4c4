import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VersionState } from '../../domain/version';
import { termMessages } from '../../i18n/messages/terms';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useMessages } from '../hooks/useMessages';
import { Icon } from './Icon';
import { getChoiceIcon, listRowStyles } from './ListRow';
import { Column } from './Stack';
import { StateChip } from './StateChip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface VersionRowProps {
  versionNo: number;
  state: VersionState;
  title?: string;
  detail: string;
  /** When defined, the row is a radio button. */
  isChecked?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** One line of a list of versions: number, description and state. */
export function VersionRow(props: VersionRowProps): ReactNode {
  const { versionNo, state, title, detail, isChecked, hasChevron, onPress } = props;
  const terms = useMessages(termMessages);
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      <Text variant="emphasis" style={styles.number}>
        {terms.version(versionNo)}
      </Text>
      <Column fill gap={2} align="flex-start">
        {title !== undefined && (
          <Text numberOfLines={2} style={styles.text}>
            {title}
          </Text>
        )}
        <Text variant="secondary" numberOfLines={2} style={styles.text}>
          {detail}
        </Text>
        {isCompact && <StateChip state={state} />}
      </Column>
      {!isCompact && <StateChip state={state} />}
    </>
  );
  if (onPress === undefined) {
    return <View style={[listRowStyles.row, styles.dense]}>{content}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      label={[terms.version(versionNo), terms.state[state], title, detail]}
      onPress={onPress}
      style={listRowStyles.row}
    >
      {isChecked !== undefined && <Icon {...getChoiceIcon('radio', isChecked)} />}
      {content}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20, fontVariant: ['tabular-nums'] },
  dense: { gap: 8, paddingHorizontal: 12 },
  text: { alignSelf: 'stretch' },
});
