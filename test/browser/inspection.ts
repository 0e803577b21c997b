import AxeBuilder from '@axe-core/playwright';
import type { SimulatorPage } from './simulatorPage';

/** Runs in the page. Names each control that is too small for a thumb, and each text that is cut off. */
function layoutFaults(phone: Element): string[] {
  const faults: string[] = [];
  const shows = (element: Element) => element.checkVisibility({ opacityProperty: true });

  for (const control of phone.querySelectorAll(
    'button, input, textarea, [role=tab], [role=link], [aria-checked]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (shows(control) && Math.round(Math.min(width, height)) < 44)
      faults.push(`Too small: ${control.ariaLabel}`);
  }

  const texts = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement, textContent } = texts.currentNode;
    if (!parentElement || !shows(parentElement) || !textContent?.trim()) continue;
    for (const { 0: word, index } of textContent.matchAll(/[^\s\-/]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const box = range.getBoundingClientRect();
      // Only a word that no line could hold may be broken.
      if (range.getClientRects().length > 1 && word.length < 14) faults.push(`Broken word: ${word}`);

      let scrolls = false;
      for (let frame = parentElement; frame !== phone; frame = frame.parentElement!) {
        const { overflowX, overflowY } = getComputedStyle(frame);
        const { left, right, top, bottom } = frame.getBoundingClientRect();
        scrolls ||= overflowY === 'auto';
        const atSide = overflowX !== 'visible' && (box.left < left - 1 || box.right > right + 1);
        const atEnd = overflowY === 'hidden' && !scrolls && (box.top < top - 1 || box.bottom > bottom + 1);
        if (atSide || atEnd) faults.push(`Cut off: ${textContent}`);
      }
    }
  }
  return [...new Set(faults)];
}

/** What would stand in someone's way on the screen that is showing. */
export async function accessFaults({ page, app }: SimulatorPage) {
  const { violations } = await new AxeBuilder({ page }).include('main').setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return [...serious, ...(await app.evaluate(layoutFaults))];
}
