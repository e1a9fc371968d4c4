import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/messages/common';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useMessages } from '../hooks/useMessages';
import { CardList } from './Card';
import { Text } from './Text';

/** When any value is longer, every value goes below its label, where it has the whole width. */
const MAX_INLINE_LENGTH = 80;

interface Field {
  label: string;
  /** Null omits the field. */
  value: string | null;
  /** Shown when `value` is empty. */
  placeholder?: string;
}

/** A card of read-only labels and values, followed by the rows in `children`. */
export function FieldList({
  fields,
  children,
}: {
  fields: Field[];
  children?: ReactNode;
}): ReactNode {
  const common = useMessages(commonMessages);
  const isCompact = useIsCompactLayout();
  const isInline =
    !isCompact && fields.every(({ value }) => (value ?? '').length <= MAX_INLINE_LENGTH);
  return (
    <CardList>
      {fields
        .filter(({ value }) => value !== null)
        .map(({ label, value, placeholder = common.notEntered }) => (
          <View key={label} style={[styles.field, isInline && styles.inline]}>
            <Text variant="secondary" style={isInline && styles.inlineLabel}>
              {label}
            </Text>
            <Text selectable fill={isInline} color={value ? 'text' : 'secondaryText'}>
              {value || placeholder}
            </Text>
          </View>
        ))}
      {children}
    </CardList>
  );
}

const styles = StyleSheet.create({
  field: { rowGap: 2, columnGap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  inline: { flexDirection: 'row' },
  inlineLabel: { width: '28%', paddingTop: 2 },
});
