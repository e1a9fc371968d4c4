import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void } | false;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <Row spread style={action ? styles.headerWithAction : styles.header}>
        <Text variant="label" color="secondaryText" role="heading">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** An explanatory line below a card or a field. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 4, paddingVertical: 8 },
  headerWithAction: { paddingLeft: 4, marginRight: -8, marginTop: -8 },
  content: { gap: 8 },
  footnote: { paddingHorizontal: 4 },
});
