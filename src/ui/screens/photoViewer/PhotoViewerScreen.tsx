import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PHOTO_SIDES } from '../../../domain/photoPair';
import { photoMessages } from '../../../i18n/messages/photos';
import { termMessages } from '../../../i18n/messages/terms';
import { BottomBar } from '../../components/BottomBar';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SystemBars } from '../../components/SystemBars';
import { useMessages } from '../../hooks/useMessages';
import type { RouteProps } from '../../navigation/routes';
import { DarkAppearance } from '../../theme/ThemeProvider';
import { OriginalPhoto } from './OriginalPhoto';

export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>): ReactNode {
  const { title, photoPair } = route.params;
  const { photoLabel } = useMessages(photoMessages);
  const terms = useMessages(termMessages);
  const [side, setSide] = useState(route.params.side);
  return (
    <DarkAppearance>
      <SystemBars />
      <Screen title={photoLabel[side]} subtitle={title} exit="close">
        <OriginalPhoto
          photo={photoPair[side] ?? photoPair.before}
          label={photoLabel[side]}
          caption={photoPair.caption}
        />
        {photoPair.after === null ? (
          <SafeAreaView edges={['bottom']} />
        ) : (
          <BottomBar>
            <SegmentedControl
              options={PHOTO_SIDES.map((value) => ({ value, label: terms.side[value] }))}
              selectedValue={side}
              onSelect={setSide}
            />
          </BottomBar>
        )}
      </Screen>
    </DarkAppearance>
  );
}
