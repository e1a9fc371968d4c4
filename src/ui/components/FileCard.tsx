import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { splitFileName } from '../../domain/fileName';
import { formatFileSize } from '../../i18n/formatters';
import { commonMessages } from '../../i18n/messages/common';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useMessages } from '../hooks/useMessages';
import { useColors } from '../theme/ThemeProvider';
import { Card, Divider } from './Card';
import { HashField } from './HashField';
import { IconBadge, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const FILE_ICONS: [extensionPattern: RegExp, icon: IconName][] = [
  [/^\.pdf$/i, 'file-pdf-box'],
  [/^\.(xls[xm]?|csv|ods)$/i, 'file-table-outline'],
  [/^\.(dwg|dxf|jww|ifc)$/i, 'floor-plan'],
  [/^\.(jpe?g|png|hei[cf]|tiff?|webp)$/i, 'file-image-outline'],
  [/^\.zip$/i, 'folder-zip-outline'],
];

function getFileIcon(fileName: string): IconName {
  const { extension } = splitFileName(fileName);
  return FILE_ICONS.find(([pattern]) => pattern.test(extension))?.[1] ?? 'file-document-outline';
}

interface FileCardProps {
  file: { fileName: string; fileSize: number | null; sha256: string };
  action?: ReactNode;
}

export function FileCard({ file, action }: FileCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Card>
      <Row gap={12}>
        {!isCompact && <IconBadge name={getFileIcon(file.fileName)} />}
        <Column fill>
          <Text variant="emphasis" selectable>
            {file.fileName}
          </Text>
          {file.fileSize !== null && (
            <Text variant="secondary">{formatFileSize(file.fileSize)}</Text>
          )}
        </Column>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      <Divider />
      <HashField sha256={file.sha256} />
    </Card>
  );
}

/** Stands where the `FileCard` will appear while the file is being copied and hashed. */
export function HashingCard({ fileName }: { fileName: string }): ReactNode {
  const colors = useColors();
  const common = useMessages(commonMessages);
  return (
    <Card>
      <Text variant="emphasis">{fileName}</Text>
      <Divider />
      <Row
        gap={12}
        accessible
        role="progressbar"
        aria-label={common.hashing}
        style={styles.progress}
      >
        <ActivityIndicator color={colors.primary} />
        <Text color="secondaryText">{common.hashing}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: -12 },
  progress: { minHeight: 76, justifyContent: 'center' },
});
