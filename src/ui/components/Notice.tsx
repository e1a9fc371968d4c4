import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../i18n/messages/errors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useLanguage } from '../hooks/useMessages';
import { TONES, type Tone } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void } | false;
}

export function Notice({ tone = 'neutral', icon, title, detail, action }: NoticeProps): ReactNode {
  const { container, content } = TONES[tone];
  const backgroundColor = useColors()[container];
  const isInline = !useIsCompactLayout() && detail === undefined;
  return (
    <View style={[styles.notice, isInline && styles.inline, { backgroundColor }]}>
      <Row gap={12} align="flex-start" fill={isInline} style={styles.message}>
        <Icon name={icon} size={20} color={content} />
        <Column fill gap={2}>
          <Text
            variant={detail === undefined ? 'body' : 'emphasis'}
            color={tone === 'neutral' ? 'text' : content}
          >
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="secondary" color="text">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      {action && (
        <View style={!isInline && styles.actionBelow}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

interface ErrorNoticeProps extends Pick<NoticeProps, 'action'> {
  error: unknown;
  /** Names the operation that failed. The error's own title then moves into the detail. */
  title?: string;
}

export function ErrorNotice({ error, title, action }: ErrorNoticeProps): ReactNode {
  const description = describeError(error, useLanguage());
  const shownTitle = title ?? description.title;
  useAnnouncement(shownTitle);
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={shownTitle}
      detail={title ? `${description.title}\n${description.nextStep}` : description.nextStep}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingRight: 4, borderRadius: RADII.button },
  inline: { flexDirection: 'row', alignItems: 'center' },
  message: { paddingLeft: 14, paddingRight: 8, paddingVertical: 13 },
  actionBelow: { alignItems: 'flex-start', marginLeft: 34, marginTop: -14 },
});
