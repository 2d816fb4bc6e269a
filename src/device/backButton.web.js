// One spare entry in the browser's history turns its Back into an event. The entry has the page's
// own address, so the history learns nothing of where the walker went.
const takers = new Set();
let hasSpareEntry = false;

function addSpareEntry() {
  if (!hasSpareEntry) window.history.pushState(null, '');
  hasSpareEntry = true;
}

window.addEventListener('popstate', () => {
  // A link to a sign or a place raises this event too.
  if (window.location.hash) return;
  hasSpareEntry = false;
  const newest = [...takers].at(-1);
  if (!newest) return window.history.back();
  addSpareEntry();
  newest.onBack();
});

export function takeBackButton(onBack) {
  const taker = { onBack };
  takers.add(taker);
  addSpareEntry();
  return () => void takers.delete(taker);
}
