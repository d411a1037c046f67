export function TransferSettings() {
  return null;
}
