export const storage = {
  changeNotStored: 'Your last change could not be stored. Free some space on your phone.',
  recordUnreadable: 'Some settings or edits could not be read. Your saved places are not affected.',
  scanNotStored: 'This scan could not be stored. Free some space on your phone and save it again.',
  scanTooLarge: 'This scan is too large to store. Scan a smaller radius to save this place.',
  missingScan: {
    title: 'This scan is not on your phone',
    message: 'It was deleted, or newer scans replaced it. Scan the spot again to see its report.',
  },
  unreadableScan: {
    title: 'This scan could not be read',
    message: 'Its record on this phone is damaged. Your other places are safe.',
    scanAgain: 'Scan this spot again',
  },
} as const;
