import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/messages/common';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useMessages } from '../hooks/useMessages';
import { Text } from './Text';

/** A longer value goes below its label, where it has the whole width. */
const MAX_INLINE_LENGTH = 80;

interface FieldRowProps {
  label: string;
  value: string;
  /** Shown when `value` is empty. */
  placeholder?: string;
}

/** A read-only label and value, for use in a `CardList`. */
export function FieldRow({ label, value, placeholder }: FieldRowProps): ReactNode {
  const common = useMessages(commonMessages);
  const isInline = !useIsCompactLayout() && value.length <= MAX_INLINE_LENGTH;
  return (
    <View style={[styles.field, isInline && styles.inline]}>
      <Text variant="secondary" style={isInline && styles.inlineLabel}>
        {label}
      </Text>
      <Text selectable fill={isInline} color={value === '' ? 'secondaryText' : 'text'}>
        {value === '' ? (placeholder ?? common.notEntered) : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { rowGap: 2, columnGap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  inline: { flexDirection: 'row' },
  inlineLabel: { width: '28%', paddingTop: 2 },
});
