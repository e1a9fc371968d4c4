import { useState, type ReactNode } from 'react';
import type { Version } from '../../../domain/version';
import { compareMessages } from '../../../i18n/messages/compare';
import { termMessages } from '../../../i18n/messages/terms';
import { Button } from '../../components/Button';
import { Card, TouchableCard } from '../../components/Card';
import { EmptyState, StatusMessage } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { LimitedFontScale } from '../../components/LimitedFontScale';
import { ScreenFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Column, Row } from '../../components/Stack';
import { StateChip } from '../../components/StateChip';
import { Text } from '../../components/Text';
import { VersionPickerSheet } from '../../features/versions/VersionPickerSheet';
import { useVersionHistory } from '../../hooks/sharedQueries';
import { useMessages } from '../../hooks/useMessages';
import type { RouteProps } from '../../navigation/routes';
import { useOverlay } from '../../overlays/OverlayProvider';
import { ComparisonTable } from './ComparisonTable';

interface VersionSelectorProps {
  label: string;
  versions: Version[];
  selectedVersion: Version;
  onSelect: (version: Version) => void;
}

function VersionSelector({
  label,
  versions,
  selectedVersion,
  onSelect,
}: VersionSelectorProps): ReactNode {
  const terms = useMessages(termMessages);
  const { showOverlay } = useOverlay();
  const versionText = terms.version(selectedVersion.versionNo);

  function showPicker(): void {
    const options = versions.map((version) => ({ version, title: version.fileName }));
    showOverlay(
      <VersionPickerSheet
        title={label}
        options={options}
        selectedVersionId={selectedVersion.id}
        onSelect={onSelect}
      />,
    );
  }

  return (
    <Column fill>
      <TouchableCard
        label={[label, versionText, terms.state[selectedVersion.state]]}
        onPress={showPicker}
      >
        <LimitedFontScale>
          <Row spread>
            <Text variant="title">{versionText}</Text>
            <Icon name="unfold-more-horizontal" size={20} />
          </Row>
          <Row>
            <StateChip state={selectedVersion.state} />
          </Row>
        </LimitedFontScale>
      </TouchableCard>
    </Column>
  );
}

export function CompareScreen({ route, navigation }: RouteProps<'Compare'>): ReactNode {
  const messages = useMessages(compareMessages);
  const [selectedLeft, setSelectedLeft] = useState<Version>();
  const [selectedRight, setSelectedRight] = useState<Version>();
  const query = useVersionHistory(route.params.docTypeId);
  if (!query.isSuccess) {
    return <ScreenFallback query={query} title={messages.title} />;
  }
  const { docType, versions } = query.data;
  const left = selectedLeft ?? versions[1];
  const right = selectedRight ?? versions[0];
  return (
    <Screen title={messages.title} subtitle={docType.name}>
      {left === undefined || right === undefined ? (
        <EmptyState
          icon="compare-horizontal"
          title={messages.tooFewTitle}
          body={messages.tooFewBody}
        >
          <Button label={messages.backToVersions} variant="tonal" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <ScrollContent>
          <Row align="stretch">
            <VersionSelector
              label={messages.leftVersion}
              versions={versions}
              selectedVersion={left}
              onSelect={setSelectedLeft}
            />
            <VersionSelector
              label={messages.rightVersion}
              versions={versions}
              selectedVersion={right}
              onSelect={setSelectedRight}
            />
          </Row>
          {left.id === right.id ? (
            <Card>
              <StatusMessage
                icon="compare-horizontal"
                tone="neutral"
                title={messages.sameTitle}
                body={messages.sameBody}
              />
            </Card>
          ) : (
            <ComparisonTable left={left} right={right} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
