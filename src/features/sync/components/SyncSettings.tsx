export function SyncSettings() {
  return null;
}
