import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { RowContent, type RowContentProps } from './RowContent';
import { joinSpokenParts, SpokenGroup } from './SpokenGroup';
import { Touchable } from './Touchable';

type RowAction = Pick<IconButtonProps, 'label' | 'onPress' | 'isDisabled'>;

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
  /** The accessibility label. By default: title, subtitle, value. */
  spokenLabel?: string;
  hint?: string;
  /** Trailing buttons. A screen reader offers them as actions of the row. */
  actions?: IconButtonProps[];
  /** Further screen reader actions, such as the items of the row's menu. */
  accessibilityOnlyActions?: RowAction[];
}

function getActionProps(actions: RowAction[]) {
  const enabledActions = actions.filter(action => !action.isDisabled);
  return {
    accessibilityActions: enabledActions.map(({ label }) => ({
      name: label,
      label,
    })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      enabledActions
        .find(({ label }) => label === nativeEvent.actionName)
        ?.onPress(),
  };
}

/** A row that is one focus stop. */
export function ListRow({
  onPress,
  hasChevron = false,
  spokenLabel,
  hint,
  actions = [],
  accessibilityOnlyActions = [],
  ...contentProps
}: ListRowProps) {
  const { isLargeText, isScreenReaderEnabled } = useAccessibility();
  const { title, subtitle, value } = contentProps;
  const label = spokenLabel ?? joinSpokenParts([title, subtitle, value].flat());
  const focusStopProps = {
    ...getActionProps([...accessibilityOnlyActions, ...actions]),
    accessibilityHint: hint,
    style: [styles.inline, !isLargeText && styles.fill],
  };
  const inlineActionStyle = actions.every(({ variant }) => variant === 'plain')
    ? styles.plainActions
    : styles.inlineActions;
  const content = (
    <>
      <RowContent {...contentProps} />
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textSecondary" />
        </View>
      )}
    </>
  );

  return (
    <View style={!isLargeText && styles.inline}>
      {onPress ? (
        <Touchable
          {...focusStopProps}
          role="button"
          aria-label={label}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        <SpokenGroup {...focusStopProps} label={label}>
          {content}
        </SpokenGroup>
      )}
      {actions.length > 0 && (
        <View
          accessibilityElementsHidden={isScreenReaderEnabled}
          importantForAccessibility={
            isScreenReaderEnabled ? 'no-hide-descendants' : 'auto'
          }
          style={[
            styles.actions,
            isLargeText ? styles.stackedActions : inlineActionStyle,
          ]}
        >
          {actions.map((action, index) => (
            <IconButton
              key={index}
              {...action}
              label={joinSpokenParts([action.label, title])}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  chevron: { marginLeft: -spacing.md, marginRight: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  inlineActions: { marginLeft: -spacing.sm, marginRight: spacing.lg },
  // A plain button has no background, so its own padding is the margin.
  plainActions: { marginLeft: -spacing.lg },
  stackedActions: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
