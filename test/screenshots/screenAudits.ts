// Each function runs in the page through `page.evaluate`, so it uses nothing outside its own body.

/** Describes each visible control that is narrower or lower than `minimumSize`. */
export function listSmallTouchTargets(minimumSize: number): string[] {
  const roles = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'];
  const selector = [...roles.map((role) => `[role=${role}]`), 'input', 'textarea'].join();
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`,
    );
}

/**
 * Lists text that crosses the edge of the viewport or of an ancestor that clips without scrolling.
 * Text with an ellipsis, and the labels of drawings and maps, are clipped by design.
 */
export function listClippedText(): string[] {
  const axes = [
    { overflow: 'overflowX', start: 'left', end: 'right', toleranceEm: 0.1 },
    // A font's ascent and descent can exceed the line height although its glyphs do not.
    { overflow: 'overflowY', start: 'top', end: 'bottom', toleranceEm: 0.35 },
  ] as const;

  function isClipped(element: HTMLElement, axis: (typeof axes)[number]): boolean {
    const range = document.createRange();
    range.selectNodeContents(element);
    const textBounds = range.getBoundingClientRect();
    const tolerance = axis.toleranceEm * parseFloat(getComputedStyle(element).fontSize);
    const exceedsBounds = (bounds: DOMRect): boolean =>
      textBounds[axis.start] < bounds[axis.start] - tolerance ||
      textBounds[axis.end] > bounds[axis.end] + tolerance;

    for (let parent: HTMLElement | null = element; parent; parent = parent.parentElement) {
      const overflow = getComputedStyle(parent)[axis.overflow];
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      if (overflow !== 'visible' && exceedsBounds(parent.getBoundingClientRect())) {
        return true;
      }
    }
    return exceedsBounds(new DOMRect(0, 0, innerWidth, innerHeight));
  }

  return [...document.body.querySelectorAll<HTMLElement>('*')]
    .filter((element) => [...element.childNodes].some((node) => node instanceof Text))
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true], [role=img], svg, .maplibregl-map'))
    .filter((element) => {
      const textBlock = element.closest(':not(span)') ?? element;
      return getComputedStyle(textBlock).textOverflow !== 'ellipsis';
    })
    .filter((element) => axes.some((axis) => isClipped(element, axis)))
    .map(({ innerText }) => innerText);
}

/** Lists translation keys and `{{placeholders}}` in the visible text and accessibility labels. */
export function listUntranslatedKeys(featureNames: string[]): string[] {
  const labels = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
  const keyPattern = String.raw`(?<![\w.-])(${featureNames.join('|')})(\.[a-z]\w*)+`;
  const pattern = new RegExp(String.raw`${keyPattern}|\{\{.*?\}\}`, 'g');
  return [document.body.innerText, ...labels].join('\n').match(pattern) ?? [];
}
