import { decode, encode } from './formats.js';

const applied = (changes, value) => changes.reduce((result, { change }) => change(result), value);

/**
 * One stored record. A change shows at once, and is kept as a function until it has been written
 * over what storage really holds. So no write replaces something unread, and no failure loses one.
 *
 * @param {import('./formats.js').Format} format
 * @param {object} options
 * @param {{ getItem, setItem, removeItem }} options.storage
 * @param {{ add: (task: Function) => Promise }} options.queue Runs one task at a time.
 * @param {(value: *) => void} options.onValue
 */
export function createRecord(format, { storage, queue, onValue }) {
  const damagedKey = `${format.key}.damaged`;
  let isRead = false;
  let stored = format.empty;
  let shown = format.empty;
  let unwritten = [];
  let damagedText = null;

  function show(value) {
    if (value === shown) return;
    shown = value;
    onValue(value);
  }

  function forget(changes) {
    unwritten = unwritten.filter((change) => !changes.has(change));
  }

  async function read() {
    if (isRead) return;
    const text = await storage.getItem(format.key);
    if (text != null) {
      const { value, isWhole } = decode(format, text);
      stored = value;
      damagedText = isWhole ? null : text;
    }
    isRead = true;
    show(applied(unwritten, stored));
  }

  async function copyDamagedAside() {
    if (damagedText === null) return;
    const earlier = await storage.getItem(damagedKey);
    if (!earlier?.includes(damagedText)) {
      await storage.setItem(damagedKey, earlier ? `${earlier}\n${damagedText}` : damagedText);
    }
    damagedText = null;
  }

  async function write(changes) {
    await read();
    await copyDamagedAside();
    const due = unwritten.filter((change) => changes.has(change));
    const value = applied(due, stored);
    if (value !== stored) await storage.setItem(format.key, encode(value));
    stored = value;
    forget(changes);
  }

  async function remove(changes) {
    await storage.removeItem(damagedKey);
    await storage.removeItem(format.key);
    isRead = true;
    stored = format.empty;
    damagedText = null;
    forget(changes);
    show(applied(unwritten, stored));
  }

  /** Queues a task for the changes made so far, and resolves to whether it succeeded. */
  function enqueue(task) {
    const changes = new Set(unwritten);
    return queue
      .add(() => task(changes))
      .then(
        () => true,
        () => false,
      );
  }

  return {
    /** Reads what is still unread and writes what is still unwritten. */
    sync: () => enqueue(write),

    /** Applies `change`, a pure function from the old value to the new one, and saves the result. */
    update(change) {
      unwritten.push({ change });
      show(change(shown));
      return enqueue(write);
    },

    /** Removes the record and any damaged copy of it. */
    erase: () => enqueue(remove),
  };
}
