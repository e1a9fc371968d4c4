import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Version } from '../../../domain/version';
import { commonMessages } from '../../../i18n/messages/common';
import { compareMessages } from '../../../i18n/messages/compare';
import { termMessages } from '../../../i18n/messages/terms';
import { CardList } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsSingleColumnLayout } from '../../hooks/useIsCompactLayout';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { createStylesHook } from '../../theme/ThemeProvider';

interface ComparedField {
  label: string;
  getValue: (version: Version) => string | null;
  /** Shown when the value is null or empty. */
  placeholder?: string;
}

function ComparisonCell({ field, version }: { field: ComparedField; version: Version }): ReactNode {
  const terms = useMessages(termMessages);
  const value = field.getValue(version);
  const text = value || field.placeholder;
  return (
    <Text
      fill
      selectable
      color={value ? 'text' : 'secondaryText'}
      aria-label={`${terms.version(version.versionNo)}: ${text}`}
    >
      {text}
    </Text>
  );
}

export function ComparisonTable({ left, right }: { left: Version; right: Version }): ReactNode {
  const styles = useStyles();
  const terms = useMessages(termMessages);
  const { notConfirmed } = useMessages(compareMessages);
  const { noMemo } = useMessages(commonMessages);
  const { formatDateTime } = useTimeFormatter();
  const isSingleColumn = useIsSingleColumnLayout();
  const fields: ComparedField[] = [
    { label: terms.fileName, getValue: ({ fileName }) => fileName },
    { label: terms.addedAt, getValue: ({ addedAt }) => formatDateTime(addedAt) },
    {
      label: terms.confirmedAt,
      getValue: ({ confirmedAt }) => confirmedAt && formatDateTime(confirmedAt),
      placeholder: notConfirmed,
    },
    { label: terms.memo, getValue: ({ memo }) => memo, placeholder: noMemo },
  ];
  return (
    <CardList>
      {fields.map((field) => (
        <Column key={field.label} gap={4} style={styles.row}>
          <Text variant="label" color="secondaryText">
            {field.label}
          </Text>
          {isSingleColumn ? (
            [left, right].map((version) => (
              <Row key={version.id} gap={12} align="flex-start">
                <Text variant="emphasis" aria-hidden style={styles.number}>
                  {terms.shortVersion(version.versionNo)}
                </Text>
                <ComparisonCell field={field} version={version} />
              </Row>
            ))
          ) : (
            <Row align="stretch">
              <ComparisonCell field={field} version={left} />
              <View style={styles.divider} />
              <ComparisonCell field={field} version={right} />
            </Row>
          )}
        </Column>
      ))}
    </CardList>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingLeft: 16, paddingRight: 8, paddingVertical: 12 },
  number: { fontVariant: ['tabular-nums'] },
  divider: { width: 1, marginRight: 4, backgroundColor: colors.divider },
}));
