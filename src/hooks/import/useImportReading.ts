import { useEffect, useState } from 'react';

import {
  checkImportSize,
  createRejection,
  readImportFile,
  type ImportReading,
} from 'formats/import/readImportFile';
import { useServices } from 'hooks/common/useServices';
import { runInSlices } from 'services/stepRunner';
import { useAppStore } from 'store/typedHooks';
import type { PickedFile } from 'types/pickedFile';

/** Reads `file` in the background. Unmounting cancels the work. */
export const useImportReading = (
  file: PickedFile,
): { progress: number; reading?: ImportReading } => {
  const { files, airports } = useServices();
  const store = useAppStore();
  const [progress, setProgress] = useState(0);
  const [reading, setReading] = useState<ImportReading>();

  useEffect(() => {
    const controller = new AbortController();

    const readFile = async (): Promise<ImportReading | undefined> => {
      const rejection = checkImportSize(file.name, file.sizeBytes);
      if (rejection) return { rejection };
      const [bytes, catalog] = await Promise.all([
        files.readBytes(file),
        airports.loadCatalog(),
      ]);
      const steps = readImportFile(bytes, {
        fileName: file.name,
        library: store.getState().waypoints,
        findAirports: catalog.findByCode,
      });
      return runInSlices(steps, setProgress, controller.signal);
    };

    readFile().then(setReading, () =>
      setReading({
        rejection: createRejection(file.name, 'This device could not open it.'),
      }),
    );
    return () => controller.abort();
  }, [airports, file, files, store]);

  return { progress, reading };
};
