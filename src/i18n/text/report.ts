import type { Phrases } from '../phrases';

export const report = {
  create: ['Create PDF', 'PDF erstellen'],
  asOf: ['Records as of {{date}}', 'Stand: {{date}}'],
  recentVitals: ['Recent vitals', 'Letzte Vitalwerte'],
  healthEvents: ['Health events', 'Gesundheitseinträge'],
  details: ['Details', 'Angaben'],
  dashed: ['Dashed: {{trend}}', 'Gestrichelt: {{trend}}'],
  feeding: ['Feeding plan', 'Futterplan'],
  feed: ['Feed', 'Futtermittel'],
  amount: ['Amount', 'Menge'],
  nutrient: ['Nutrient', 'Nährstoff'],
  perDay: ['Per day', 'Pro Tag'],
  production: ['Production', 'Produktion'],
  product: ['Product', 'Produkt'],
  products: { milk: ['Milk', 'Milch'], egg: ['Eggs', 'Eier'], wool: ['Wool', 'Wolle'] },
  wholeGroup: ['whole group', 'ganze Gruppe'],
  last30: ['Last 30 days', 'Letzte 30 Tage'],
  total: ['Total', 'Gesamt'],
} satisfies Phrases;
