import { useEffect } from 'react';

import { useFormat } from '@/i18n/locale';

export function useDocumentLanguage(): void {
  const { language } = useFormat();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
