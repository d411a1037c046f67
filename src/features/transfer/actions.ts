import { appDatabase } from '@/db/appDatabase';
import { toIsoDate } from '@/domain/dates';
import { attempt } from '@/hooks/actions';
import { ask, showToast } from '@/hooks/feedback';
import { i18n } from '@/i18n';
import { currentFormat } from '@/i18n/locale';
import { userFiles } from '@/services/files/userFiles';
import { photoFiles } from '@/services/photos/files';

import { restoreBackup, writeBackup } from './backup';
import { BackupRefused, MAX_BACKUP_GB } from './backupFile';
import { CSV_EXPORTS, writeCsv } from './csvExport';
import { lastBackupDate } from './lastBackup';

const today = () => toIsoDate(appDatabase().now());

/** As `attempt`, and says why a backup file was refused. */
const attemptBackup = (job: () => Promise<void>) =>
  attempt(() =>
    job().catch((error: unknown) => {
      if (!(error instanceof BackupRefused)) throw error;
      const text = i18n.t(`transfer.refused.${error.reason}`, { limit: MAX_BACKUP_GB });
      showToast({ text, isError: true });
    }),
  );

export const backUp = () =>
  attemptBackup(async () => {
    const database = appDatabase();
    const date = today();
    await userFiles.share(
      `${i18n.t('transfer.fileName')}-${date}.petbackup`,
      'application/octet-stream',
      (append) => writeBackup(database, photoFiles, append),
    );
    await database.transaction((db) => lastBackupDate.set(db, date));
  });

export const restore = () =>
  attemptBackup(async () => {
    const file = await userFiles.pick();
    if (!file) return;
    const brought = await restoreBackup(appDatabase(), photoFiles, file).finally(file.release);
    const isNew = brought.records + brought.photos > 0;
    showToast({ text: isNew ? i18n.t('transfer.restored', brought) : i18n.t('transfer.nothingNew') });
  });

export async function exportCsv(): Promise<void> {
  const format = currentFormat();
  const choices = CSV_EXPORTS.map((value) => ({ value, label: format.t(`transfer.table.${value}`) }));
  const which = await ask({ title: format.t('transfer.export'), choices });
  if (!which) return;
  const name = `${format.t(`transfer.table.${which}`).replaceAll(' ', '-')}-${today()}.csv`;
  await attempt(() =>
    userFiles.share(name, 'text/csv', (append) => writeCsv(appDatabase().db, which, format, append)),
  );
}
