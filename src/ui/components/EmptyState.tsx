import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import { IconBadge, type IconName } from './Icon';
import { ScrollContent } from './ScrollContent';
import { Column } from './Stack';
import { Text } from './Text';

interface StatusMessageProps {
  icon?: IconName;
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  body: string;
}

/** A centred image, title and explanation. */
export function StatusMessage({
  icon,
  illustration,
  tone = 'accent',
  title,
  body,
}: StatusMessageProps): ReactNode {
  return (
    <Column gap={16} align="center" style={styles.message}>
      {icon ? <IconBadge name={icon} tone={tone} shape="hero" /> : illustration}
      <Column gap={6} style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {body}
        </Text>
      </Column>
    </Column>
  );
}

/** Fills a screen or tab that has no content to show. `children` are the buttons of the next step. */
export function EmptyState({
  children,
  ...props
}: StatusMessageProps & { children?: ReactNode }): ReactNode {
  return (
    <ScrollContent isCentered>
      <Column gap={16} style={styles.content}>
        <StatusMessage {...props} />
        <Column gap={8}>{children}</Column>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: 8, paddingHorizontal: 4 },
  texts: { alignSelf: 'stretch' },
  content: { width: '100%', maxWidth: 360, alignSelf: 'center', paddingHorizontal: 12 },
});
