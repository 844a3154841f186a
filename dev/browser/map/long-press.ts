import type L from "leaflet";

const HOLD_MS = 450;
const SLIP_POINTS = 10;

/**
 * Leaflet has no long press for a mouse, and a touch's `contextmenu` goes to the marker under it.
 * This reports both on the map, as a phone's map does. Returns the function that stops it.
 */
export function watchLongPress(map: L.Map, handle: (place: L.LatLng) => void): () => void {
  const stopped = new AbortController();
  const options = { capture: true, signal: stopped.signal };
  const container = map.getContainer();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let down: PointerEvent | undefined;
  let held = false;
  const cancel = (): void => clearTimeout(timer);

  container.addEventListener(
    "pointerdown",
    (event) => {
      cancel();
      held = false;
      down = event;
      if (!event.isPrimary) return;
      timer = setTimeout(() => {
        held = true;
        handle(map.mouseEventToLatLng(event));
      }, HOLD_MS);
    },
    options,
  );
  container.addEventListener(
    "pointermove",
    ({ x, y }) => {
      if (down && Math.hypot(x - down.x, y - down.y) > SLIP_POINTS) cancel();
    },
    options,
  );
  window.addEventListener("pointerup", cancel, options);
  window.addEventListener("pointercancel", cancel, options);
  container.addEventListener("click", (event) => held && event.stopPropagation(), options);
  container.addEventListener("contextmenu", (event) => event.preventDefault(), options);

  return () => {
    cancel();
    stopped.abort();
  };
}
