import type { Point } from '@/lib/trials/display/edge-grid';

const down = new Map<number, object>();

/** Lands a finger at a point of the window, moves it there or, with no point, lifts it. */
export function setFinger(target: Element, identifier: number, point?: Point) {
  const earlier = down.get(identifier);

  // A plain event, because desktop Firefox and Safari have no TouchEvent.
  function send(type: string, touch: object) {
    const lists = { changedTouches: [touch], touches: [...down.values()] };
    const receiver = target.isConnected ? target : document.body;
    receiver.dispatchEvent(Object.assign(new Event(type, { bubbles: true }), lists));
  }

  if (!point) {
    down.delete(identifier);
    return earlier && send('touchend', earlier);
  }
  const { x, y } = point;
  const touch = { identifier, target, clientX: x, clientY: y, pageX: x, pageY: y };
  down.set(identifier, touch);
  if (!earlier) send('touchstart', touch);
  // After a touch that never moved, the next press of the mouse would be taken for its echo.
  send('touchmove', touch);
}

/** Keeps from the app any drag of the mouse that begins on that surface. Its end has no point. */
export function takeOverDrags(
  testID: string,
  isWanted: () => boolean,
  onDrag: (surface: Element, point?: Point) => void,
) {
  let surface: Element | null = null;

  function takeOver(event: MouseEvent) {
    if (event.type === 'mousedown' && isWanted()) {
      surface = (event.target as Element).closest(`[data-testid="${testID}"]`);
    }
    if (!surface) return;
    event.stopPropagation();
    const ended = event.type === 'mouseup';
    onDrag(surface, ended ? undefined : { x: event.clientX, y: event.clientY });
    if (ended) surface = null;
  }

  for (const type of ['mousedown', 'mousemove', 'mouseup'] as const) {
    window.addEventListener(type, takeOver, { capture: true });
  }
}
