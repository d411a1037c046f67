import { getLocales } from 'expo-localization';

import { Button } from '@/components/common/Button';
import { appDatabase } from '@/db/appDatabase';
import type { Animal } from '@/features/animals/queries';
import { attempt } from '@/hooks/actions';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';
import { paperFor } from '@/services/printing/paper';
import { printPdf } from '@/services/printing/print';

import { loadReport } from '../loadReport';
import { reportHtml, reportTitle } from '../reportHtml';

export function CreatePdfButton({ animal }: { animal: Animal }) {
  const format = useFormat();
  const today = useToday();

  async function create() {
    const report = await loadReport(appDatabase().db, animal, today, format);
    await printPdf({
      title: reportTitle(report),
      html: reportHtml(report, format),
      paper: paperFor(getLocales()[0]?.regionCode),
    });
  }

  return (
    <Button icon="document-text-outline" label={format.t('report.create')} onPress={() => attempt(create)} />
  );
}
