/** @type {WeakMap<Element, string>} */
const renderedJsonByContainer = new WeakMap();

/**
 * @template {HTMLElement} [T=HTMLElement]
 * @param {string} id
 * @param {new () => T} [elementClass]
 * @returns {T}
 */
export function getElement(id, elementClass) {
  const element = document.getElementById(id);
  if (!(element instanceof (elementClass ?? HTMLElement))) {
    throw new Error(`No element of the expected class has id=${id}.`);
  }
  return /** @type {T} */ (element);
}

/**
 * String `children` become text nodes, so they are never parsed as HTML.
 * @template {keyof HTMLElementTagNameMap} Tag
 * @param {Tag} tag
 * @param {Record<string, unknown>} properties
 * @param {(Node | string)[]} children
 */
export function createElement(tag, properties, ...children) {
  const element = document.createElement(tag);
  Object.assign(element, properties);
  element.append(...children);
  return element;
}

/**
 * @param {string} title
 * @param {string} [subtitle]
 */
export function createRowText(title, subtitle = '') {
  return createElement(
    'span',
    { className: 'row-text' },
    createElement('span', { className: 'row-title' }, title),
    createElement('span', { className: 'detail' }, subtitle),
  );
}

/** @param {(Node | string)[]} children */
export function createRow(...children) {
  return createElement('li', { className: 'row' }, ...children);
}

/**
 * @param {string} label
 * @param {'primary' | 'answer' | 'tonal' | 'destructive'} variant
 * @param {() => void} onclick
 */
export function createButton(label, variant, onclick) {
  return createElement('button', { className: `button small ${variant}`, onclick }, label);
}

/**
 * Rebuilds `container` only when `items` changed, so that polling keeps focus and selection.
 * @template Item
 * @param {HTMLElement} container
 * @param {Item[]} items
 * @param {(item: Item, index: number) => Node} createItem
 * @param {string} [emptyText]
 */
export function renderList(container, items, createItem, emptyText) {
  const json = JSON.stringify(items);
  if (renderedJsonByContainer.get(container) === json) return;
  renderedJsonByContainer.set(container, json);
  container.replaceChildren(...items.map(createItem));
  if (items.length === 0 && emptyText) {
    const tag = container instanceof HTMLUListElement ? 'li' : 'p';
    container.append(createElement(tag, { className: 'row empty' }, emptyText));
  }
}

/**
 * Runs `action`, and shows the message of its failure in `errorElement`.
 * @param {HTMLElement} errorElement
 * @param {() => Promise<unknown>} action
 */
export async function runAction(errorElement, action) {
  errorElement.textContent = '';
  try {
    await action();
  } catch (error) {
    errorElement.textContent = /** @type {Error} */ (error).message;
  }
}
