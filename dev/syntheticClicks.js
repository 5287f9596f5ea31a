/**
 * A log row opens its screen at pointerup. The browser then synthesizes a click at
 * the same position, on the new screen. A phone does not, so that click is dropped.
 */
export const suppressRetargetedClicks = () => {
  let pressedElement = null;
  addEventListener(
    'pointerdown',
    event => (pressedElement = event.target),
    true,
  );
  addEventListener(
    'click',
    event => {
      if (event.pointerType === 'touch' && !pressedElement.checkVisibility()) {
        event.stopPropagation();
      }
    },
    true,
  );
};
