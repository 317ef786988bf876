import type { WorldStore } from '../simulator/world';

const TOUCH_EVENTS = { mousedown: 'touchstart', mousemove: 'touchmove', mouseup: 'touchend' };

/** On the multi-touch pad, turns the mouse into two real touches, mirrored about its centre. */
export function addSecondFinger(world: WorldStore) {
  let pad: Element | null = null;

  function asTouches(event: MouseEvent) {
    if (event.type === 'mousedown' && world.getState().secondFinger) {
      pad = (event.target as Element).closest('[data-testid="touch-pad"]');
    }
    const target = pad;
    if (!target) return;
    event.stopPropagation();

    const { left, right, top, bottom } = target.getBoundingClientRect();
    const changedTouches = [
      { x: event.clientX, y: event.clientY },
      { x: left + right - event.clientX, y: top + bottom - event.clientY },
    ].map(({ x, y }, identifier) => ({
      identifier,
      target,
      clientX: x,
      clientY: y,
      pageX: x,
      pageY: y,
    }));
    if (event.type === 'mouseup') pad = null;

    // A plain event, because desktop Firefox and Safari have no TouchEvent.
    const touch = new Event(TOUCH_EVENTS[event.type as keyof typeof TOUCH_EVENTS], {
      bubbles: true,
    });
    target.dispatchEvent(
      Object.assign(touch, { changedTouches, touches: pad ? changedTouches : [] }),
    );
  }

  for (const type of ['mousedown', 'mousemove', 'mouseup'] as const) {
    window.addEventListener(type, asTouches, { capture: true });
  }
}
