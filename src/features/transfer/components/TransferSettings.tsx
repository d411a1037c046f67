import { useState } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useLiveQuery } from '@/hooks/queries';
import { useFormat } from '@/i18n/locale';

import { backUp, exportCsv, restore } from '../actions';
import { lastBackupDate } from '../lastBackup';

const ROWS = [
  { name: 'backUp', icon: 'archive-outline', run: backUp },
  { name: 'restore', icon: 'refresh-outline', run: restore },
  { name: 'export', icon: 'grid-outline', run: exportCsv },
] as const;
type Row = (typeof ROWS)[number];

export function TransferSettings() {
  const { t, date } = useFormat();
  const last = useLiveQuery(['lastBackup'], lastBackupDate.get).data;
  const [running, setRunning] = useState<Row | null>(null);
  const captions = {
    backUp: last ? t('transfer.lastBackup', { date: date(last) }) : t('transfer.noBackup'),
    restore: t('transfer.restoreHint'),
    export: t('transfer.exportHint'),
  };

  /** One at a time: a second file would replace the one that is being written. */
  async function start(row: Row) {
    if (running) return;
    setRunning(row);
    await row.run();
    setRunning(null);
  }

  return (
    <Card title={t('transfer.title')}>
      {ROWS.map((row) => (
        <ListRow
          key={row.name}
          bare
          icon={row.icon}
          title={t(`transfer.${row.name}`)}
          caption={row === running ? t('transfer.working') : captions[row.name]}
          onPress={() => start(row)}
        />
      ))}
    </Card>
  );
}
