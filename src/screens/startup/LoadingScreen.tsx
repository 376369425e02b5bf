import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {CenteredScreen} from '../../components/layout';
import {Stack, Text} from '../../components/ui';
import {useTheme} from '../../theme';

export function LoadingScreen(): ReactNode {
  const {tones} = useTheme();
  return (
    <CenteredScreen>
      <Stack align="center">
        <ActivityIndicator
          size="large"
          color={tones.brand.fill}
          aria-label="Loading"
        />
        <Text color="secondary">Opening your archive</Text>
      </Stack>
    </CenteredScreen>
  );
}
