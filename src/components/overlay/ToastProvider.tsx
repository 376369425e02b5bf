import uniqueId from 'lodash/uniqueId';
import {createContext, useCallback, useState} from 'react';
import type {ReactNode} from 'react';
import {useRequiredContext} from '../useRequiredContext';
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
      {toast && <Toast key={toast.id} {...toast.content} onHide={hideToast} />}
    </ToastContext>
  );
}
