// Records what the walker would feel: 'medium', 'success' or 'warning'.
const felt = (globalThis.hapticsStandIn ??= []);

export const standIn = {
  reset: () => felt.splice(0),
  felt: () => [...felt],
};

export const ImpactFeedbackStyle = { Medium: 'medium' };
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning' };

export const impactAsync = async (style) => void felt.push(style);
export const notificationAsync = impactAsync;
