import { Linking } from 'react-native';

import { attempt } from '@/hooks/actions';
import { ask, showToast } from '@/hooks/feedback';
import { i18n } from '@/i18n';
import { pickPhoto } from '@/services/photos/pick';

async function explainDenial(): Promise<void> {
  const choice = await ask({
    title: i18n.t('photos.deniedTitle'),
    message: i18n.t('photos.deniedHint'),
    choices: [{ value: 'settings', label: i18n.t('common.openSettings') }],
  });
  if (choice) await Linking.openSettings();
}

/** Asks for a photo from the camera or the library. Resolves with its stored file's name, or null. */
export async function choosePhoto(title: string): Promise<string | null> {
  const sources = ['camera', 'library'] as const;
  const source = await ask({
    title,
    choices: sources.map((value) => ({ value, label: i18n.t(`photos.${value}`) })),
  });
  const picked = source && (await attempt(() => pickPhoto(source)));
  if (picked === 'denied') await explainDenial();
  if (picked === 'unreadable') showToast({ text: i18n.t('photos.unreadable'), isError: true });
  return picked && typeof picked === 'object' ? picked.fileName : null;
}
