import {useCallback, useEffect, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {Provider} from 'react-redux';
import {OverlayProvider} from '../../components/overlay';
import {openStore} from '../../redux/store';
import type {AppStore} from '../../redux/store';
import {createArchiveRepository} from '../../storage/archiveRepository';
import type {KeyValueStorage} from '../../storage/keyValueStorage';
import {getLoadFailureReason} from '../../storage/loadError';
import type {LoadFailureReason} from '../../storage/loadError';
import {LoadFailureScreen} from './LoadFailureScreen';
import {LoadingScreen} from './LoadingScreen';

interface Props {
  storage: KeyValueStorage;
  children: ReactNode;
}

type LoadState =
  | {status: 'loading'}
  | {status: 'loaded'; store: AppStore}
  | {status: 'failed'; reason: LoadFailureReason};

/** Loads the archive, and renders `children` with the store once that has succeeded. */
export function ArchiveProvider({storage, children}: Props): ReactNode {
  const repository = useMemo(() => createArchiveRepository(storage), [storage]);
  const [state, setState] = useState<LoadState>({status: 'loading'});

  const loadArchive = useCallback(() => {
    setState({status: 'loading'});
    openStore(repository).then(
      store => setState({status: 'loaded', store}),
      error =>
        setState({status: 'failed', reason: getLoadFailureReason(error)}),
    );
  }, [repository]);

  useEffect(loadArchive, [loadArchive]);

  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'loaded':
      return <Provider store={state.store}>{children}</Provider>;
    case 'failed':
      return (
        <OverlayProvider>
          <LoadFailureScreen
            reason={state.reason}
            onRetry={loadArchive}
            onErase={() => repository.erase().then(loadArchive)}
          />
        </OverlayProvider>
      );
  }
}
