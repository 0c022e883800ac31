const TAP_SLOP = 10;

let pressedAt = { x: 0, y: 0 };

// A finger that drags a sheet or a row doesn't also tap it. A mouse would, as they travel with it.
addEventListener('pointerdown', ({ x, y }) => (pressedAt = { x, y }), { capture: true });
addEventListener(
  'click',
  (click) => {
    const isByPointer = click.detail > 0;
    if (isByPointer && Math.hypot(click.x - pressedAt.x, click.y - pressedAt.y) > TAP_SLOP)
      click.stopPropagation();
  },
  { capture: true },
);
