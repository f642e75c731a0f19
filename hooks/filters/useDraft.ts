import { useState, type Dispatch, type SetStateAction } from 'react';

/** Holds a sheet's edits of `value`. The draft restarts from `value` each time `isOpen` becomes true. */
export function useDraft<Value>(value: Value, isOpen: boolean): [Value, Dispatch<SetStateAction<Value>>] {
  const [draft, setDraft] = useState(value);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setDraft(value);
  }
  return [draft, setDraft];
}
