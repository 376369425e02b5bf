import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, useTheme} from '../../theme';
import type {Tone} from '../../theme';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';

type Props = {tone?: Tone; isLarge?: boolean} & (
  {icon: IconName} | {letter: string}
);

export function IconTile({
  tone = 'brand',
  isLarge = false,
  ...content
}: Props): ReactNode {
  const {tones} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        {backgroundColor: tones[tone].tint},
      ]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={isLarge ? 34 : 20} color={tone} />
      ) : (
        <Text variant="strong" color={tone}>
          {content.letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.field,
  },
  large: {width: 72, height: 72, borderRadius: radii.sheet},
});
