/**
 * Runs in the page. It lays a small patch over the spot of the last click for as long as the app guards that spot.
 * Playwright holds a click back while something covers its target, so only a click on that spot waits.
 */
function patchLastClick() {
  const [GUARD_MS, RADIUS] = [620, 9];
  const patch = document.createElement('div');
  let timer;
  const follow = (event) => {
    patch.remove();
    clearTimeout(timer);
    const { clientX: x, clientY: y } = event;
    // `dblclick` and `mouse.click` wait for nothing. They are double taps, and the app gets them.
    if (event.target === patch) return document.elementFromPoint(x, y).dispatchEvent(new MouseEvent('click', event));
    patch.style.cssText = `position: fixed; z-index: 9999; left: ${x - RADIUS}px; top: ${y - RADIUS}px; padding: ${RADIUS}px`;
    document.documentElement.append(patch);
    timer = setTimeout(() => patch.remove(), GUARD_MS);
  };
  addEventListener('click', (event) => event.detail > 0 && follow(event), true);
}

/** Tests click faster than people, so the app would take two clicks on one spot for a double tap. */
const waitOutTapGuard = (context) => context.addInitScript(patchLastClick);

module.exports = { waitOutTapGuard };
