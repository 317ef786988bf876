import { create } from 'zustand';

/** True while a surface has the fingers. iOS would otherwise scroll the page and cancel them. */
export const useScrollLock = create(() => false);
