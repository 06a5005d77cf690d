import { format } from 'date-fns/format';

import { foldText } from 'utils/searchText';

const MAX_SUBJECT_LENGTH = 50;

/** Returns a base name that is safe on any file system: `Legwork-KPAO-KSBP-2027-01-07`. */
export const createBaseName = (subject: string, date: Date): string => {
  const words =
    foldText(subject)
      .toUpperCase()
      .slice(0, MAX_SUBJECT_LENGTH)
      .match(/[A-Z0-9]+/g) ?? [];
  return ['Legwork', ...words, format(date, 'yyyy-MM-dd')].join('-');
};
