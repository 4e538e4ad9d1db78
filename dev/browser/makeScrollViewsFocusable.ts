import { getClassName } from './interceptStyles';

const CONTROL_SELECTOR = '[tabindex="0"], input, textarea';

/** In a browser, the keyboard scrolls a view only if the view or a control in it takes the focus. */
export function makeScrollViewsFocusable(): void {
  const scrollViews = document.getElementsByClassName(getClassName({ overflowY: 'auto' }));
  new MutationObserver(() => {
    for (const scrollView of Array.from(scrollViews)) {
      if (scrollView.querySelector(CONTROL_SELECTOR) === null) {
        scrollView.setAttribute('tabindex', '0');
      } else {
        scrollView.removeAttribute('tabindex');
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
