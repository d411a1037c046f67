export function DeleteAllButton() {
  return null;
}
