import type { Phrases } from '../phrases';

export const photos = {
  camera: ['Take a photo', 'Foto aufnehmen'],
  library: ['Choose from library', 'Aus Fotos wählen'],
  deniedTitle: ['No access to the camera', 'Kein Zugriff auf die Kamera'],
  deniedHint: [
    'To take photos, allow this app to use the camera in Settings.',
    'Erlaube dieser App in den Einstellungen den Zugriff auf die Kamera, um Fotos aufzunehmen.',
  ],
  unreadable: [
    'This picture could not be read. Try a JPEG or PNG.',
    'Dieses Bild ließ sich nicht lesen. Versuche es mit JPEG oder PNG.',
  ],
} satisfies Phrases;
