import {useState} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '../redux/types';

/**
 * Returns the state as of the first render. A confirmation previews its command
 * on it; on the live state it would apply the saved command again while closing.
 */
export function useStateSnapshot(): RootState {
  const store = useStore<RootState>();
  const [snapshot] = useState(store.getState);
  return snapshot;
}
