import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

let lastId = 0;

/** Shows a short message in place of any other. The screen words it from its kind and details. */
export function showToast(kind, details) {
  lastId += 1;
  useToast.setState({ toast: { ...details, id: lastId, kind } });
}

export const dismissToast = () => useToast.setState({ toast: null });
