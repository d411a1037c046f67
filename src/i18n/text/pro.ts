import type { Phrases } from '../phrases';

export const pro = {
  title: ['Pro', 'Pro'],
  unlock: ['Unlock Pro', 'Pro freischalten'],
  restore: ['Restore purchase', 'Kauf wiederherstellen'],
  active: ['Pro is active', 'Pro ist aktiv'],
  hero: ['Room for every animal', 'Platz für alle Tiere'],
  once: ['One purchase, no subscription.', 'Einmal kaufen, kein Abo.'],
  blocked: {
    animal: [
      'The free version holds one animal. Your input is kept.',
      'Die kostenlose Version fasst ein Tier. Deine Eingaben bleiben erhalten.',
    ],
    group: [
      'Groups are part of Pro. Your input is kept.',
      'Gruppen gehören zu Pro. Deine Eingaben bleiben erhalten.',
    ],
    operation: [
      'The free version holds one operation. Your input is kept.',
      'Die kostenlose Version fasst einen Betrieb. Deine Eingaben bleiben erhalten.',
    ],
  },
  benefits: {
    animals: ['Unlimited animals', 'Unbegrenzt viele Tiere'],
    groups: ['Groups, weigh days and group treatments', 'Gruppen, Wiegetage und Gruppenbehandlungen'],
    operations: ['Several operations', 'Mehrere Betriebe'],
  },
  offer: ['Buy Pro or restore your purchase', 'Pro kaufen oder Kauf wiederherstellen'],
  unlimited: ['Unlimited animals, groups and operations', 'Unbegrenzt viele Tiere, Gruppen und Betriebe'],
  unavailable: [
    'The store is not available in this version, so Pro cannot be bought here.',
    'Der Store ist in dieser Version nicht verfügbar, daher lässt sich Pro hier nicht kaufen.',
  ],
  outcome: {
    pending: [
      'Your purchase is waiting for approval. Pro unlocks once it is confirmed.',
      'Dein Kauf wartet auf Bestätigung. Danach wird Pro freigeschaltet.',
    ],
    failed: [
      'The store did not complete the purchase. Nothing has changed.',
      'Der Store hat den Kauf nicht abgeschlossen. Es wurde nichts geändert.',
    ],
    notOwned: ['No earlier purchase was found.', 'Es wurde kein früherer Kauf gefunden.'],
    unreachable: [
      'The store could not be reached. Check your connection.',
      'Der Store ist nicht erreichbar. Prüfe deine Verbindung.',
    ],
  },
  preview: ['Preview store: no payment is taken.', 'Vorschau-Store: Es wird nichts berechnet.'],
} satisfies Phrases;
