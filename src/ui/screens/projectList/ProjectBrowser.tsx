import { useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { groupBy } from '../../../domain/groupBy';
import type { ProjectStatus } from '../../../domain/project';
import { projectListMessages } from '../../../i18n/messages/projectList';
import { termMessages } from '../../../i18n/messages/terms';
import { searchProjects, type ProjectSummary } from '../../../queries/listProjects';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { VirtualList } from '../../components/VirtualList';
import { useMessages } from '../../hooks/useMessages';
import { useAppNavigation } from '../../navigation/routes';
import { CONTENT_COLUMN, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { ProjectCard } from './ProjectCard';
import { SearchField } from './SearchField';

type StatusFilter = ProjectStatus | 'all';

const STATUS_FILTERS: StatusFilter[] = ['all', 'open', 'closed'];
const FLOATING_BUTTON_CLEARANCE = 64;

function filterByStatus(projects: ProjectSummary[], filter: StatusFilter): ProjectSummary[] {
  return filter === 'all' ? projects : projects.filter((project) => project.status === filter);
}

/** The search field, the status filter and the projects that match both. */
export function ProjectBrowser({ projects }: { projects: ProjectSummary[] }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const messages = useMessages(projectListMessages);
  const filterLabels = { all: messages.all, ...useMessages(termMessages).projectStatus };
  const bottomInset = useSafeAreaInsets().bottom;
  const searchInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const matchingProjects = useMemo(() => searchProjects(projects, query), [projects, query]);
  const projectsByName = useMemo(() => groupBy(projects, (project) => project.name), [projects]);
  const visibleProjects = filterByStatus(matchingProjects, filter);
  const isEmptiedByFilter = filter !== 'all' && query.trim() === '';

  function clearSearch(): void {
    searchInputRef.current?.clear();
    setQuery('');
  }

  function showAllProjects(): void {
    clearSearch();
    setFilter('all');
  }

  function openNewProjectForm(): void {
    // A search or filter left in place would hide the project that is about to be created.
    showAllProjects();
    navigation.navigate('NewProject');
  }

  return (
    <>
      <Column gap={12} style={styles.controls}>
        <SearchField
          inputRef={searchInputRef}
          hasText={query !== ''}
          onChangeText={setQuery}
          onClear={clearSearch}
        />
        <SegmentedControl
          options={STATUS_FILTERS.map((value) => ({
            value,
            label: `${filterLabels[value]} ${filterByStatus(matchingProjects, value).length}`,
          }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </Column>
      {visibleProjects.length > 0 ? (
        <VirtualList
          items={visibleProjects}
          getItemKey={(project) => project.id}
          renderItem={(project) => (
            <ProjectCard
              project={project}
              showsRecordId={projectsByName.get(project.name)?.length !== 1}
            />
          )}
          scrollResetKey={`${filter} ${query}`}
          bottomClearance={FLOATING_BUTTON_CLEARANCE}
        />
      ) : (
        <Column fill style={styles.emptyResult}>
          <EmptyState
            icon={isEmptiedByFilter ? 'archive-outline' : 'magnify'}
            tone="neutral"
            title={
              isEmptiedByFilter ? messages.noProjectsWithStatus[filter] : messages.noMatchTitle
            }
            body={isEmptiedByFilter ? messages.statusHint : messages.noMatchBody}
          >
            <Button label={messages.showAll} variant="tonal" onPress={showAllProjects} />
          </EmptyState>
        </Column>
      )}
      <View style={[styles.floatingArea, { bottom: bottomInset + SCREEN_MARGIN }]}>
        <View style={styles.floatingButton}>
          <Button label={messages.newProject} icon="plus" isLarge onPress={openNewProjectForm} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { ...CONTENT_COLUMN, paddingBottom: 4 },
  emptyResult: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingArea: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: { borderRadius: RADII.card, boxShadow: `0 6px 16px ${colors.shadow}` },
}));
