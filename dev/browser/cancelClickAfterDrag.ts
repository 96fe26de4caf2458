const TAP_TOLERANCE_PIXELS = 10;

/** A finger that moves does not tap, but a mouse that drags still clicks. */
export function cancelClickAfterDrag(): void {
  let startX = 0;
  window.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > TAP_TOLERANCE_PIXELS) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
