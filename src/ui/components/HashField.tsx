import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitHash } from '../../domain/hash';
import { commonMessages } from '../../i18n/messages/common';
import { useCommand } from '../hooks/useCommand';
import { useMessages } from '../hooks/useMessages';
import { useServices } from '../hooks/useServices';
import { useToast } from '../overlays/ToastProvider';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Two groups of eight digits. Lines break only between blocks, so they are equally long. */
const BLOCK_LENGTH = 16;
const GROUP_LENGTH = 8;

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
  const showToast = useToast();
  const copyCommand = useCommand(async () => {
    await device.copyText(sha256);
    showToast(common.hashCopied);
  });
  return (
    <Row gap={0} style={styles.field}>
      <Column fill gap={2} accessible aria-label={`${label} ${sha256}`}>
        <Text variant="secondary">{label}</Text>
        <Row wrap gap={0}>
          {splitHash(sha256, BLOCK_LENGTH).map((block, index) => (
            <Text key={index} variant="hash">
              {`${splitHash(block, GROUP_LENGTH).join(' ')}\u00A0`}
            </Text>
          ))}
        </Row>
      </Column>
      <IconButton
        icon="content-copy"
        label={common.copyHash}
        color="primary"
        onPress={copyCommand.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { marginRight: -12 } });
