import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MARGIN, PAPER, pageRule, pdfFileName } from './paper';
import type { PrintPdf } from './types';

export const printPdf: PrintPdf = async ({ title, html, paper }) => {
  // iOS takes its margins from the option, Android from the style sheet.
  const { uri } = await printToFileAsync({
    html: html.replace('</head>', `${pageRule(paper, Platform.OS === 'ios' ? 0 : MARGIN)}</head>`),
    ...PAPER[paper],
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  const named = new File(Paths.cache, pdfFileName(title));
  if (named.exists) named.delete();
  await new File(uri).move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
};
