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
  preview: ['Preview store: no payment is taken.', 'Vorschau-Store: Es wird nichts berechnet.'],
} satisfies Phrases;
