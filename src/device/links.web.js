import { linkTo, readTarget } from '../services/guidance/links.js';

/** The link in the address bar. It is taken out, or a reload would put the user at that sign again. */
function takeLink() {
  const { hash, pathname, search } = window.location;
  const target = readTarget(hash.slice(1));
  if (!target) return null;
  window.history.replaceState(null, '', pathname + search);
  return linkTo(target.kind, target.id);
}

export const readFirstLink = async () => takeLink();

export function onLink(listener) {
  const report = () => listener(takeLink());
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
}
