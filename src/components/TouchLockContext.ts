import { createContext } from 'react';

/** Whether touches are ignored. A dialog is its own window, which the shell cannot cover. */
export const TouchLockContext = createContext(false);
