export const ownAddress = () => new URL('.', window.location.href).href;

/** Resolves to 'offered', to 'copied' where the browser has no share sheet, or to 'failed'. */
export async function shareText(text) {
  try {
    if (navigator.share) return await navigator.share({ text }).then(() => 'offered');
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch (error) {
    // Closing the sheet is no failure.
    return error.name === 'AbortError' ? 'offered' : 'failed';
  }
}
