export function BackupReminder() {
  return null;
}
