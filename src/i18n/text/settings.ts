import type { Phrases } from '../phrases';

export const settings = {
  display: ['Language and units', 'Sprache und Einheiten'],
  language: ['Language', 'Sprache'],
  languages: { system: ['System', 'System'], de: ['Deutsch', 'Deutsch'], en: ['English', 'English'] },
  units: ['Units', 'Einheiten'],
  systems: { metric: ['Metric', 'Metrisch'], imperial: ['Imperial', 'Imperial'] },
  about: ['About', 'Über die App'],
  privacy: [
    'No account, no tracking. Your records stay on your device.',
    'Kein Konto, kein Tracking. Deine Daten bleiben auf deinem Gerät.',
  ],
  credits: [
    'Animal pictures: Fluent Emoji, © Microsoft (MIT). Icons: Ionicons (MIT). Type: Noto Sans (OFL).',
    'Tierbilder: Fluent Emoji, © Microsoft (MIT). Symbole: Ionicons (MIT). Schrift: Noto Sans (OFL).',
  ],
} satisfies Phrases;
