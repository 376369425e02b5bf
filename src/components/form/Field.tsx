import {createContext, useContext, useEffect, useRef} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Icon, Row, Text} from '../ui';
import {useRequiredContext} from '../useRequiredContext';
import {FormViewportContext} from './formViewportContext';
import type {ViewRef} from './formViewportContext';

interface Props {
  label?: string;
  isRequired?: boolean;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  viewRef?: ViewRef;
  children?: ReactNode;
}

/** True inside a `FieldRow`, which shows its fields' errors at full width. */
export const IsInFieldRowContext = createContext(false);

/** The label, hint and error around one control. */
export function Field({
  label,
  isRequired = false,
  hint,
  error,
  viewRef,
  children,
}: Props): ReactNode {
  const ownViewRef = useRef<View>(null);
  const fieldRef = viewRef ?? ownViewRef;
  const isInRow = useContext(IsInFieldRowContext);
  const {invalidFieldRefs} = useRequiredContext(FormViewportContext);
  const visibleError = isInRow ? undefined : error;

  useEffect(() => {
    if (visibleError) {
      invalidFieldRefs.add(fieldRef);
      return () => {
        invalidFieldRefs.delete(fieldRef);
      };
    }
  }, [visibleError, invalidFieldRefs, fieldRef]);

  return (
    <View
      ref={fieldRef}
      collapsable={false}
      style={[styles.field, isInRow && styles.rowField]}>
      {label ? (
        <Text variant="fieldLabel">{isRequired ? `${label} *` : label}</Text>
      ) : null}
      {children}
      {visibleError ? (
        <Row gap="sm" align="flex-start" aria-live="polite" collapsable={false}>
          <Icon name="CircleAlert" size={17} color="danger" />
          <Text variant="label" color="danger" role="alert">
            {visibleError}
          </Text>
        </Row>
      ) : null}
      {hint && !visibleError ? <Text variant="label">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs + spacing.xxs},
  rowField: {flex: 1},
});
