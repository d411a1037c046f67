import type { Phrases } from '../phrases';

export const schedule = {
  task: ['Task', 'Aufgabe'],
  add: ['Add task', 'Aufgabe anlegen'],
  title: ['Title', 'Titel'],
  forWhom: ['For an animal or a group', 'Für ein Tier oder eine Gruppe'],
  animal: ['Animal', 'Tier'],
  overdue: ['Overdue', 'Überfällig'],
  today: ['Today', 'Heute'],
  upcoming: ['Upcoming', 'Demnächst'],
  open: ['Open', 'Offen'],
  done: ['Done', 'Erledigt'],
  doneAt: ['Done on {{time}}', 'Erledigt am {{time}}'],
  markDone: ['Mark as done', 'Als erledigt markieren'],
  reopened: ['Open again', 'Wieder offen'],
  snooze: ['Snooze one day: {{name}}', 'Um einen Tag verschieben: {{name}}'],
  snoozed: ['Snoozed', 'Verschoben'],
  repeat: ['Repeat', 'Wiederholen'],
  repeats: {
    none: ['Never', 'Nie'],
    daily: ['Daily', 'Täglich'],
    weekly: ['Weekly', 'Wöchentlich'],
    monthly: ['Monthly', 'Monatlich'],
    yearly: ['Yearly', 'Jährlich'],
  },
  endsOn: ['Ends with the course on {{date}}', 'Endet mit der Behandlung am {{date}}'],
  empty: { open: ['Nothing to do', 'Nichts zu tun'], done: ['Nothing done yet', 'Noch nichts erledigt'] },
  emptyHint: {
    open: [
      'Add a task, or give a health event a next-due date.',
      'Lege eine Aufgabe an oder gib einem Gesundheitseintrag einen Folgetermin.',
    ],
    done: ['Tasks that you tick show here.', 'Abgehakte Aufgaben erscheinen hier.'],
  },
  reminders: ['Reminders', 'Erinnerungen'],
  notifications: ['Notifications', 'Mitteilungen'],
  allow: ['Allow notifications', 'Mitteilungen erlauben'],
  whileOpen: [
    'In a browser, reminders come only while this page is open.',
    'Im Browser kommen Erinnerungen nur, solange diese Seite geöffnet ist.',
  ],
  status: {
    granted: ['Allowed', 'Erlaubt'],
    denied: ['Blocked', 'Blockiert'],
    undetermined: ['Not allowed yet', 'Noch nicht erlaubt'],
    unavailable: ['Not available', 'Nicht verfügbar'],
    failed: ['Not working', 'Gestört'],
  },
  notice: {
    undetermined: [
      'Allow notifications to be reminded when a task is due.',
      'Erlaube Mitteilungen, um an fällige Aufgaben erinnert zu werden.',
    ],
    denied: [
      'Notifications are blocked, so no reminders will come. Allow them in the settings of your device or browser.',
      'Mitteilungen sind blockiert, daher kommen keine Erinnerungen. Erlaube sie in den Einstellungen deines Geräts oder Browsers.',
    ],
    unavailable: [
      'This browser cannot show reminders. Your tasks are still listed in the Schedule.',
      'Dieser Browser kann keine Erinnerungen zeigen. Deine Aufgaben stehen weiter unter Termine.',
    ],
    failed: ['The reminders could not be set.', 'Die Erinnerungen ließen sich nicht einrichten.'],
  },
} satisfies Phrases;
