import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Version } from '../../../domain/version';
import { VersionRow } from '../../components/VersionRow';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useOverlay } from '../../overlays/OverlayProvider';
import { Sheet } from '../../overlays/Sheet';

/** A virtualized list cannot size itself to its content, so the sheet's height is an estimate. */
const ESTIMATED_ROW_HEIGHT = { regular: 66, compact: 92 };

interface VersionPickerSheetProps {
  title: string;
  options: { version: Version; title: string }[];
  selectedVersionId?: string;
  onSelect: (version: Version) => void;
}

export function VersionPickerSheet({
  title,
  options,
  selectedVersionId,
  onSelect,
}: VersionPickerSheetProps): ReactNode {
  const { hideOverlay } = useOverlay();
  const { formatShortDate } = useTimeFormatter();
  const { fontScale } = useWindowDimensions();
  const rowHeight = ESTIMATED_ROW_HEIGHT[useIsCompactLayout() ? 'compact' : 'regular'] * fontScale;
  return (
    <Sheet title={title}>
      <View style={{ height: options.length * rowHeight, flexShrink: 1 }}>
        <FlashList
          data={options}
          keyExtractor={({ version }) => version.id}
          renderItem={({ item: option }) => (
            <VersionRow
              versionNo={option.version.versionNo}
              state={option.version.state}
              title={option.title}
              detail={formatShortDate(option.version.addedAt)}
              isChecked={option.version.id === selectedVersionId}
              onPress={() => {
                hideOverlay();
                onSelect(option.version);
              }}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
