import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSingleColumnLayout } from '../hooks/useIsCompactLayout';
import type { ColorRole } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon?: IconName;
  iconColor?: ColorRole;
  title: string;
  titleColor?: ColorRole;
  detail?: string;
  detailColor?: ColorRole;
}

function RowContent(props: RowContentProps & { children?: ReactNode }): ReactNode {
  return (
    <>
      {props.icon && <Icon name={props.icon} color={props.iconColor ?? props.titleColor} />}
      <Column fill gap={2}>
        <Text color={props.titleColor}>{props.title}</Text>
        {props.children}
        {props.detail !== undefined && (
          <Text variant="secondary" color={props.detailColor}>
            {props.detail}
          </Text>
        )}
      </Column>
    </>
  );
}

export function InfoRow(props: RowContentProps): ReactNode {
  return (
    <View style={listRowStyles.row}>
      <RowContent {...props} />
    </View>
  );
}

interface ActionRowProps extends RowContentProps {
  /** A short text at the end of the row. */
  value?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

export function ActionRow({
  value,
  hasChevron = true,
  onPress,
  ...props
}: ActionRowProps): ReactNode {
  const isSingleColumn = useIsSingleColumnLayout();
  const valueText = value !== undefined && <Text color="secondaryText">{value}</Text>;
  return (
    <Touchable
      label={[props.title, value, props.detail]}
      onPress={onPress}
      style={listRowStyles.row}
    >
      <RowContent {...props}>{isSingleColumn && valueText}</RowContent>
      {!isSingleColumn && valueText}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

const CHOICE_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

export function getChoiceIcon(
  role: 'checkbox' | 'radio',
  isChecked: boolean,
): { name: IconName; color: ColorRole } {
  const { checked, unchecked } = CHOICE_ICONS[role];
  return isChecked
    ? { name: checked, color: 'primary' }
    : { name: unchecked, color: 'secondaryText' };
}

interface ChoiceRowProps extends Pick<RowContentProps, 'title' | 'detail'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...props }: ChoiceRowProps): ReactNode {
  const icon = getChoiceIcon(role, isChecked);
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={[props.title, props.detail]}
      onPress={onPress}
      style={listRowStyles.row}
    >
      <RowContent {...props} icon={icon.name} iconColor={icon.color} />
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
