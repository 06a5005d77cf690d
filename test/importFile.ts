import { readImportFile } from 'formats/import/readImportFile';

/** Runs the import reader to its end. */
export const readFileContent = (content, context = {}) => {
  const steps = readImportFile(Buffer.from(content), {
    fileName: 'file.kml',
    library: [],
    findAirports: () => [],
    ...context,
  });
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};

export const listFields = ({ points }) => points.map(({ fields }) => fields);

export const listNames = (pointHolder) =>
  listFields(pointHolder).map(({ name }) => name);
