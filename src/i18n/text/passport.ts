import type { Phrases } from '../phrases';

export const passport = {
  title: ['Equine passport', 'Equidenpass'],
  empty: ['No passport entered', 'Kein Pass eingetragen'],
  issuer: ['Issuing body', 'Ausstellende Stelle'],
  ueln: ['UELN', 'UELN'],
  uelnHint: [
    'The life number, 15 characters. It is not the chip number.',
    'Die Lebensnummer, 15 Zeichen. Sie ist nicht die Chipnummer.',
  ],
  issueDate: ['Date of issue', 'Ausstellungsdatum'],
} satisfies Phrases;
