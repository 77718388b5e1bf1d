# The reminder for any sent letter that has not been confirmed.
germanSubject: 'Erinnerung: {{letterSubject}}'
englishSubject: 'Reminder: {{letterSubject}}'
germanBody: |
  Sehr geehrte Damen und Herren,

  auf {{mein|unser}} Schreiben vom {{letterDate}} {{habe ich|haben wir}} bislang keine Bestätigung erhalten.
  Bitte bestätigen Sie {{mir|uns}} innerhalb von sieben Tagen schriftlich oder per E-Mail, an welchem Tag es
  Ihnen zugegangen ist, und beantworten Sie die darin genannten Punkte.

  Die dort abgegebenen Erklärungen und genannten Termine gelten unverändert. Diese Erinnerung ersetzt das
  Schreiben nicht.

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  {{I|We}} have not yet received a confirmation of {{my|our}} letter of {{letterDate}}. Please confirm within
  seven days, in writing or by email, on which day you received it, and answer the points it raises.

  The statements made and the dates named there apply unchanged. This reminder does not replace that letter.

  Sincerely,
