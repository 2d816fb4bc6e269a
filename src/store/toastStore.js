import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Shows a short message in place of any other. The screen words it from its kind and details. */
export function showToast(kind, details) {
  useToast.setState({ toast: { ...details, kind } });
}

export const dismissToast = () => useToast.setState({ toast: null });
