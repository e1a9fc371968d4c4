import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { saveExportedFile } from '../../../commands/exportFiles';
import type { PdfExport } from '../../../commands/exportPdf';
import { formatFileSize } from '../../../i18n/formatters';
import { commonMessages } from '../../../i18n/messages/common';
import { pdfPreviewMessages } from '../../../i18n/messages/pdfPreview';
import { BottomBar } from '../../components/BottomBar';
import { Button, TextButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VirtualList } from '../../components/VirtualList';
import { useFileSharing } from '../../features/files/useFileSharing';
import { useCommand } from '../../hooks/useCommand';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../overlays/ToastProvider';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { PdfPageView } from './PdfPageView';
import { ZoomedPage } from './ZoomedPage';

/** The pages of a finished export, with its Open, Save and Share actions. */
export function ExportedPdf({
  pdfExport,
  notices,
}: {
  pdfExport: PdfExport;
  notices: ReactNode;
}): ReactNode {
  const { file, pageCount } = pdfExport;
  const styles = useStyles();
  const services = useServices();
  const messages = useMessages(pdfPreviewMessages);
  const common = useMessages(commonMessages);
  const showToast = useToast();
  const pageWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const [zoomedPageIndex, setZoomedPageIndex] = useState<number | null>(null);
  const { openCommand, shareCommand } = useFileSharing(() => file);
  const saveCommand = useCommand(async () => {
    const savedFile = await saveExportedFile(services, file);
    if (savedFile !== null) {
      showToast(messages.savedTo(savedFile.directoryName));
    }
  });
  usePreventRemove(zoomedPageIndex !== null, () => setZoomedPageIndex(null));

  return (
    <>
      <Column fill aria-hidden={zoomedPageIndex !== null} collapsable={false}>
        <Screen
          title={messages.title}
          subtitle={`${messages.pageCount(pageCount)} · A4 · ${formatFileSize(file.fileSize)}`}
          headerAction={<TextButton label={messages.open} onPress={openCommand.run} />}
        >
          <VirtualList
            items={Array.from({ length: pageCount }, (_, pageIndex) => pageIndex)}
            getItemKey={String}
            header={
              <>
                {notices}
                <Text variant="secondary" align="center" style={styles.hint}>
                  {messages.tapHint}
                </Text>
              </>
            }
            renderItem={(pageIndex) => (
              <Touchable
                label={messages.page(pageIndex + 1, pageCount)}
                onPress={() => setZoomedPageIndex(pageIndex)}
                style={styles.page}
                dimsWhenPressed
              >
                <PdfPageView pdfExport={pdfExport} pageIndex={pageIndex} width={pageWidth} />
              </Touchable>
            )}
          />
          <BottomBar>
            <Button
              label={common.save}
              icon="tray-arrow-down"
              variant="tonal"
              isBusy={saveCommand.isRunning}
              onPress={saveCommand.run}
            />
            <Button label={common.share} icon="share-variant-outline" onPress={shareCommand.run} />
          </BottomBar>
        </Screen>
      </Column>
      {zoomedPageIndex !== null && (
        <View style={StyleSheet.absoluteFill}>
          <ZoomedPage
            pdfExport={pdfExport}
            pageIndex={zoomedPageIndex}
            onChangePage={setZoomedPageIndex}
            onClose={() => setZoomedPageIndex(null)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  hint: { paddingBottom: 8 },
  page: { borderRadius: 2, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
