export function getRootElement(): HTMLElement {
  const element = document.getElementById('root');
  if (element === null) {
    throw new Error('The page has no element with the ID "root"');
  }
  return element;
}
