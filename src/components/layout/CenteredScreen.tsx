import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Screen} from './Screen';
import {useContentPadding} from './ScrollContent';

interface Props {
  children: ReactNode;
}

/** A screen without navigation, for the loading and failure states. */
export function CenteredScreen({children}: Props): ReactNode {
  const padding = useContentPadding();
  return (
    <Screen>
      <ScrollView contentContainerStyle={[padding, styles.content]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
