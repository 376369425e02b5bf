import {useNavigationState} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {Provider, useStore} from 'react-redux';

interface Props {
  routeKey: string;
  children: ReactNode;
}

/** Gives a hidden tab the state that it had when it was left, so that a save neither selects nor renders in it. */
export function TabStoreProvider({routeKey, children}: Props): ReactNode {
  const store = useStore();
  // The selected tab stays current under a pushed screen, because swiping back reveals it.
  const isSelected = useNavigationState(
    state => state.routes[state.index]?.key === routeKey,
  );

  const tabStore = useMemo(() => {
    const snapshot = store.getState();
    return isSelected ? store : {...store, getState: () => snapshot};
  }, [store, isSelected]);

  return <Provider store={tabStore}>{children}</Provider>;
}
