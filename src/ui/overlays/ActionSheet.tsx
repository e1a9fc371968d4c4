import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../components/ListRow';
import { useOverlay } from './OverlayProvider';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  actions: ComponentProps<typeof ActionRow>[];
}

export function ActionSheet({ title, actions }: ActionSheetProps): ReactNode {
  const { hideOverlay } = useOverlay();
  return (
    <Sheet title={title}>
      <ScrollView alwaysBounceVertical={false}>
        {actions.map((action) => (
          <ActionRow
            key={action.title}
            {...action}
            hasChevron={false}
            onPress={() => {
              hideOverlay();
              action.onPress();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
