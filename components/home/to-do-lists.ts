import { partsNotAnswering, setupSteps, type Ticked } from '@/lib/availability/to-dos';

export const TO_DO_LISTS = [
  {
    title: 'Not answering',
    icon: 'alert',
    tone: 'warning',
    find: partsNotAnswering,
    afterNames: '. That can mean a fault.',
    whenMended: 'answering now',
  },
  {
    title: 'Set up first',
    icon: 'toggle-switch-off-outline',
    tone: 'brand',
    find: setupSteps,
    afterNames: '',
    whenMended: 'ready',
  },
] as const;

export type ToDoList = (typeof TO_DO_LISTS)[number];

/** "2 of 7 ready", once anything is. */
export function progressOf(list: ToDoList, toDos: Ticked[]) {
  const count = toDos.filter(({ mended }) => mended).length;
  return count > 0 ? `${count} of ${toDos.length} ${list.whenMended}` : undefined;
}
