export function getElement<Element extends HTMLElement = HTMLElement>(
  id: string,
): Element {
  const element = document.querySelector<Element>(`#${id}`);
  if (!element) {
    throw new Error(`The page has no element with id "${id}"`);
  }
  return element;
}
