import uniqueId from 'lodash/uniqueId';
import {createContext, Fragment, useCallback, useState} from 'react';
import type {ReactNode} from 'react';
import {useRequiredContext} from '../useRequiredContext';
import {DoubleTapGuard} from './DoubleTapGuard';
import {Toast} from './Toast';
import type {ToastContent} from './Toast';

interface Props {
  children: ReactNode;
}

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);
ToastContext.displayName = 'ToastContext';

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}

/** Shows one toast at a time, above `children` and their sheets. */
export function ToastProvider({children}: Props): ReactNode {
  const [toast, setToast] = useState<{
    id: string;
    content: ToastContent;
  } | null>(null);
  const showToast = useCallback(
    (content: ToastContent) => setToast({id: uniqueId(), content}),
    [],
  );
  const hideToast = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Fragment key={toast.id}>
          <Toast {...toast.content} onHide={hideToast} />
          <DoubleTapGuard />
        </Fragment>
      )}
    </ToastContext>
  );
}
