import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { splitHash } from '../../domain/hash';
import { commonMessages } from '../../i18n/messages/common';
import { useCommand } from '../hooks/useCommand';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useMessages } from '../hooks/useMessages';
import { useServices } from '../hooks/useServices';
import { useToast } from '../overlays/ToastProvider';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Two groups of eight digits. Lines break only between blocks, so they are equally long. */
const BLOCK_LENGTH = 16;
const GROUP_LENGTH = 8;
/** Holds two blocks but not three. */
const MAX_LINE_WIDTH = 300;

/** Shows a hash in groups of eight, and copies it without spaces. */
export function HashField({
  sha256,
  label = 'SHA-256',
}: {
  sha256: string;
  label?: string;
}): ReactNode {
  const { device } = useServices();
  const common = useMessages(commonMessages);
  const isCompact = useIsCompactLayout();
  const maxWidth = MAX_LINE_WIDTH * useWindowDimensions().fontScale;
  const showToast = useToast();
  const copyCommand = useCommand(async () => {
    await device.copyText(sha256);
    showToast(common.hashCopied);
  });
  return (
    <Column gap={4} style={styles.field}>
      <Text variant="secondary" aria-hidden>
        {label}
      </Text>
      <Row wrap accessible aria-label={`${label} ${sha256}`} style={[styles.digits, { maxWidth }]}>
        {splitHash(sha256, BLOCK_LENGTH).map((block, index) => (
          <Text key={index} variant="hash" style={isCompact && styles.compactText}>
            {splitHash(block, GROUP_LENGTH).join(' ')}
          </Text>
        ))}
      </Row>
      <View style={styles.copyButton}>
        <IconButton
          icon="content-copy"
          iconSize={20}
          label={common.copyHash}
          color="primary"
          onPress={copyCommand.run}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Android ignores touches outside a parent's bounds, so the padding contains the button.
  field: { marginTop: -14, paddingTop: 14, marginRight: -12, paddingRight: 12 },
  copyButton: { position: 'absolute', top: 0, right: 0 },
  digits: { rowGap: 0, columnGap: 7 },
  compactText: { fontSize: 12 },
});
