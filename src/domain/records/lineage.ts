import * as z from 'zod/mini';

import * as field from './fields';

const breedingEvent = z.object({
  sireId: field.link(),
  damId: field.id(),
  date: field.date(),
  expectedDue: field.optional(field.date()),
  outcome: z._default(field.choice(['pending', 'success', 'failed']), 'pending'),
  offspringCount: field.optional(field.whole(0, 100_000)),
});

/** Its id is its animal's. The passport number is the animal's `passportNo`. */
const equinePassport = z.object({
  animalId: field.id(),
  issuer: field.text(120),
  ueln: field.optionalText(),
  issueDate: field.optional(field.date()),
});

export const lineageKinds = {
  breedingEvent: field.recordKind(breedingEvent, ['date']),
  equinePassport: field.recordKind(equinePassport, ['issueDate']),
};
