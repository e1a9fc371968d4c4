import { backupMessages } from './backup';

it.each([
  ['en', 1, 1, 'Documents', '1 project backed up in “Documents”.'],
  ['en', 2, 3, 'Documents', '2 of 3 projects backed up in “Documents”.'],
  ['en', 0, 1, 'Documents', 'Nothing was added to “Documents”.'],
  ['en', 3, 3, '', '3 projects backed up in the chosen folder.'],
  ['ja', 2, 3, '書類', '「書類」に\n3件中2件の案件を保存済みです。'],
  ['ja', 3, 3, '', '選んだフォルダに\n3件の案件を保存済みです。'],
] as const)(
  'summarizes in %s %d of %d projects with directoryName "%s"',
  (language, savedCount, totalCount, directoryName, expectedSummary) => {
    expect(backupMessages[language].summary(savedCount, totalCount, directoryName)).toBe(
      expectedSummary,
    );
  },
);
