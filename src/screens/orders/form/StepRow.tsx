import type {ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import type {AccessibilityActionEvent} from 'react-native';
import {FrameButton, TextField} from '../../../components/form';
import {CardSegment} from '../../../components/ui';
import {createStylesHook, radii, spacing} from '../../../theme';
import type {OrderForm} from './orderFormValues';

interface Props {
  control: OrderForm['control'];
  index: number;
  stepCount: number;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  /** Called by the return key. */
  onSubmit: () => void;
}

/** Starting on press-in would race the native scroll, whose cancellation leaves the step lifted. */
const DRAG_DELAY_MS = 120;

export function StepRow({
  control,
  index,
  stepCount,
  isDragging,
  onDragStart,
  onMove,
  onRemove,
  onSubmit,
}: Props): ReactNode {
  const styles = useStyles();
  const stepNumber = index + 1;
  const moveActions = [
    {name: 'moveUp', label: 'Move up', toIndex: index - 1},
    {name: 'moveDown', label: 'Move down', toIndex: index + 1},
  ].filter(({toIndex}) => toIndex >= 0 && toIndex < stepCount);

  function runMoveAction({nativeEvent}: AccessibilityActionEvent): void {
    const action = moveActions.find(
      ({name}) => name === nativeEvent.actionName,
    );
    if (action) {
      onMove(action.toIndex);
      AccessibilityInfo.announceForAccessibility(
        `Now step ${action.toIndex + 1} of ${stepCount}`,
      );
    }
  }

  return (
    <View collapsable={false} style={isDragging && styles.dragging}>
      <CardSegment
        isFirst={false}
        isLast={false}
        hasDivider={false}
        hasPadding={false}>
        <View style={styles.content}>
          <TextField
            control={control}
            name={`checklist.${index}.text`}
            label={`Step ${stepNumber}`}
            isLabelHidden
            variant="body"
            placeholder="Describe the step"
            onSubmitEditing={onSubmit}
            leading={
              <FrameButton
                side="leading"
                icon="GripVertical"
                color={isDragging ? 'brand' : 'secondary'}
                label={`Reorder step ${stepNumber}`}
                accessibilityActions={moveActions.map(({name, label}) => ({
                  name,
                  label,
                }))}
                onAccessibilityAction={runMoveAction}
                onLongPress={onDragStart}
                delayLongPress={DRAG_DELAY_MS}
              />
            }
            trailing={
              <FrameButton
                side="trailing"
                icon="X"
                color="secondary"
                label={`Remove step ${stepNumber}`}
                onPress={onRemove}
              />
            }
          />
        </View>
      </CardSegment>
    </View>
  );
}

const useStyles = createStylesHook(({colors, shadows}) => ({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  dragging: {
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
}));
