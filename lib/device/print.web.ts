import { onA4, PAGE, stemOf, type Printable } from './print-page';

/** It stays until the next print, because some browsers read it after `print()` has returned. */
let lastFrame: HTMLIFrameElement | undefined;

function loadFrame(title: string, html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.dataset.testid = 'print-frame';
  frame.title = title;
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  // Off the screen, since a frame with `display: none` prints blank in some browsers.
  frame.style.cssText = `position: fixed; right: 100%; top: 0; width: ${PAGE.width}pt; height: ${PAGE.height}pt`;
  frame.srcdoc = onA4(html, PAGE.margin);
  return new Promise((resolve) => {
    frame.onload = () => {
      lastFrame?.remove();
      lastFrame = frame;
      resolve(frame);
    };
    document.body.append(frame);
  });
}

export async function sharePdf({ name, html }: Printable): Promise<void> {
  const frame = await loadFrame(stemOf(name), html);
  const appTitle = document.title;
  // The print dialog names its PDF after the page's title.
  document.title = frame.title;
  frame.contentWindow?.print();
  document.title = appTitle;
}

/** Always false: a browser's print dialog doesn't tell whether anything was saved. */
export async function savePdf(printable: Printable): Promise<boolean> {
  await sharePdf(printable);
  return false;
}
