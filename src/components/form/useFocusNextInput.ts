import {useEffect} from 'react';
import {useRequiredContext} from '../useRequiredContext';
import {FormViewportContext} from './formViewportContext';
import type {InputRef} from './formViewportContext';

/** Adds `inputRef` to its form's inputs, and returns a function that moves on from it. */
export function useFocusNextInput(inputRef: InputRef): () => void {
  const {inputRefs} = useRequiredContext(FormViewportContext);

  useEffect(() => {
    inputRefs.add(inputRef);
    return () => {
      inputRefs.delete(inputRef);
    };
  }, [inputRefs, inputRef]);

  return () => {
    const orderedRefs = [...inputRefs];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };
}
