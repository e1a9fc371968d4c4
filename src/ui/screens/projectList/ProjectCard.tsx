import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatRecordId } from '../../../domain/project';
import { projectListMessages } from '../../../i18n/messages/projectList';
import { termMessages } from '../../../i18n/messages/terms';
import type { ProjectSummary } from '../../../queries/listProjects';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { StateChip } from '../../components/StateChip';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useMessages } from '../../hooks/useMessages';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppNavigation } from '../../navigation/routes';

interface ProjectCardProps {
  project: ProjectSummary;
  /** Set when another project has the same name. */
  showsRecordId: boolean;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  showsRecordId,
}: ProjectCardProps): ReactNode {
  const navigation = useAppNavigation();
  const messages = useMessages(projectListMessages);
  const terms = useMessages(termMessages);
  const isCompact = useIsCompactLayout();
  const statusText = terms.projectStatus[project.status];
  const updatedText = messages.updated(useTimeFormatter().formatShortDate(project.updatedAt));
  const awaitsPhotos = project.status === 'open' && project.incompletePairCount > 0;
  const photoReminder = awaitsPhotos && messages.afterPhotosToAdd(project.incompletePairCount);
  const recordIdText = showsRecordId && `${terms.recordId} ${formatRecordId(project.id)}`;
  const badgeTexts = project.badges.map(({ name, state }) => `${name} ${terms.state[state]}`);
  const status = (
    <Row gap={4} style={!isCompact && styles.status}>
      {project.status === 'closed' && <Icon name="archive-outline" size={14} />}
      <Text variant="label" color="secondaryText">
        {statusText}
      </Text>
    </Row>
  );
  return (
    <TouchableCard
      label={[
        project.name,
        statusText,
        project.site,
        ...badgeTexts,
        updatedText,
        recordIdText,
        photoReminder,
      ]}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <Column gap={2}>
        <Row gap={12} align="flex-start">
          <Text variant="heading" numberOfLines={3} fill>
            {project.name}
          </Text>
          {!isCompact && status}
        </Row>
        {recordIdText && <Text variant="secondary">{recordIdText}</Text>}
        {project.site !== '' && (
          <Row gap={4}>
            <Icon name="map-marker-outline" size={14} />
            <Text variant="secondary" numberOfLines={1}>
              {project.site}
            </Text>
          </Row>
        )}
      </Column>
      {project.badges.length > 0 && (
        <Row wrap gap={6}>
          {project.badges.map(({ name, state }, index) => (
            <StateChip key={index} docTypeName={name} state={state} />
          ))}
        </Row>
      )}
      <Row wrap spread>
        <Text variant="secondary">{updatedText}</Text>
        {isCompact && status}
        {photoReminder && (
          <Text variant="label" color="warningText">
            {photoReminder}
          </Text>
        )}
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({ status: { paddingTop: 3 } });
