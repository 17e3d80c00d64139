/** For a phrase that follows a number in a list row, and stands alone on the detail screen. */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
