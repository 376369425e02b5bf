import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStylesHook, radii, spacing, TRANSITION_MS} from '../../theme';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xxs;

/** The whole row is the control, so that the label can be tapped too. */
export function SwitchRow({label, hint, value, onChange}: Props): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_OFFSET : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}>
      <Row>
        <Stack gap="none" fill>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="label">{hint}</Text> : null}
        </Stack>
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.fill,
  },
  activeTrack: {backgroundColor: colors.primaryFill},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
