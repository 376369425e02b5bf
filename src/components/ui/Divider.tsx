import {Children, Fragment, isValidElement} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../theme';
import {Stack} from './Stack';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Stacks a few rows with a divider between each two. */
export function DividedStack({children}: {children: ReactNode}): ReactNode {
  return (
    <Stack gap="sm">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Stack>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.divider},
}));
