import type { ReactNode } from 'react';
import { getShortHash } from '../../domain/hash';
import { useIsSingleColumnLayout } from '../hooks/useIsCompactLayout';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface FileSummaryLineProps {
  file: { fileName: string; sha256: string; photoPairCount: number };
}

/** The last line of a version or snapshot card: file name, photo pair count and short hash. */
export function FileSummaryLine({ file }: FileSummaryLineProps): ReactNode {
  const flexBasis = useIsSingleColumnLayout() ? '100%' : 80;
  return (
    <Row wrap spread>
      <Text
        variant="secondary"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={{ flexGrow: 1, flexBasis }}
      >
        {file.fileName}
      </Text>
      <Row gap={12}>
        {file.photoPairCount > 0 && (
          <Row gap={3}>
            <Icon name="image-multiple-outline" size={14} />
            <Text variant="secondary">{file.photoPairCount}</Text>
          </Row>
        )}
        <Text variant="hash" color="secondaryText">
          {getShortHash(file.sha256)}
        </Text>
      </Row>
    </Row>
  );
}
