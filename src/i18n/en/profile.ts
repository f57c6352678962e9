export const profile = {
  title: 'Profile',
  label: 'Settings and your journal',
  version: 'Crumbnote {{version}}',
  preferences: {
    title: 'Preferences',
    theme: 'Theme',
    themes: { system: 'Auto', light: 'Light', dark: 'Dark' },
    tempUnit: 'Temperature',
    tempUnitHint: 'For new recipes',
    tempUnits: { C: '°C', F: '°F' },
  },
  journal: {
    title: 'Your journal',
    collections: { recipes: 'Recipes', bakes: 'Bakes', advisorMessages: 'Advisor messages' },
  },
  export: {
    title: 'Export journal',
    description: 'Recipes, bakes and advisor chat in one JSON file. Photos are not inside it.',
    empty: 'There is nothing to export yet. Add a recipe or log a bake first.',
    tooLargeTitle: 'This export is too large to import',
    tooLargeMessage:
      'The file has all your records, but it is over {{maxMegabytes}} MB, so Crumbnote can’t import it again. Keep your journal on this phone too.',
    confirm: 'Export anyway',
    error: 'The export couldn’t be made. Check that your phone has free space, then try again.',
  },
  import: {
    title: 'Import journal',
    description: 'Add the records from an export. You see what changes first.',
    checking: 'Checking the file…',
    confirm: 'Import',
    chooseAnother: 'Choose another file',
    counts: { add: '{{total}} new', update: '{{total}} to update', skip: '{{total}} already here' },
    mergeNote: 'Anything you changed more recently on this phone stays as it is.',
    photoNote:
      'Photos are not inside the file. Backed-up ones download again once Pro is restored on this phone.',
    upToDate: 'Your journal already has everything in this file.',
    noRecords: 'This file has no records in it.',
    done: 'Journal imported.',
    saveError:
      'The import couldn’t be saved, and your journal has not been changed. Check that your phone has free space, then try again.',
    unchanged: 'Nothing was imported, and your journal has not been changed.',
    pickError: 'That file couldn’t be opened. Save it to this phone, then try again.',
    readError: 'This file couldn’t be read. Save it to this phone, then try again.',
    fileFault: {
      tooLarge: 'This file is over {{maxMegabytes}} MB, which is more than Crumbnote can import.',
      empty: 'This file is empty. If it is still downloading, wait and choose it again.',
      notUtf8:
        'This isn’t a Crumbnote export, or it was saved in another encoding. If you edited it, save it as UTF-8.',
      notExport:
        'This isn’t a Crumbnote export. Choose the .json file that Export journal made for you.',
      incomplete:
        'This export is cut off or damaged, so it isn’t complete, valid JSON. Download or export it again.',
      newerVersion:
        'This export is from a newer version of Crumbnote. Update the app to import it.',
    },
    recordProblem: '{{record}} can’t be imported: {{fault}}',
    record: {
      recipes: 'Recipe {{number}}',
      bakes: 'Bake {{number}}',
      advisorMessages: 'Advisor message {{number}}',
    },
    namedRecord: '{{record}}, “{{name}}”,',
    fieldWithValue: '{{field}} ({{value}})',
    wholeRecord: 'its content',
    fieldFault: {
      missing: '{{field}} is missing or empty.',
      invalid: '{{field}} isn’t a value that Crumbnote can read.',
      outOfRange: '{{field}} is out of range.',
      tooLong: '{{field}} is too long.',
      invalidId: '{{field}} isn’t a valid ID.',
      invalidDay: '{{field}} isn’t a real date in the form 2027-01-31.',
      invalidTimestamp: '{{field}} isn’t a real time in the form 2027-01-31T09:30:00Z.',
      duplicateId: '{{field}} appears twice.',
      unknownQuestion: '{{field}} doesn’t match an unanswered question in this file.',
      photoOfAnotherBake: '{{field}} belongs to a photo of another bake.',
    },
  },
  deleteAll: {
    title: 'Delete all data',
    description: 'Empty the journal on this phone.',
    question: 'Delete all data?',
    message:
      'Every recipe, bake, photo, draft, timer and advisor message on this phone will be deleted. This can’t be undone, and an export can’t bring back photos that have no backup.',
    keptFree: 'Your settings stay.',
    keptPro: 'Pro and your settings stay.',
    confirm: 'Delete everything',
    backupQuestion: 'Delete backed-up photos too?',
    backupMessage_one:
      '{{total}} photo is backed up on the server. If you keep it, importing an export brings it back.',
    backupMessage_other:
      '{{total}} photos are backed up on the server. If you keep them, importing an export brings them back.',
    deleteBackups: 'Delete backups too',
    keepBackups: 'Keep the backups',
    done: 'All data deleted.',
    error: 'Your data couldn’t be deleted, and nothing has changed. Try again.',
    cleanupError:
      'Your journal is deleted, but some files or alerts couldn’t be removed. Delete all data again to finish.',
  },
} as const;
