import { useMemo, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { createBaseName } from 'formats/fileName';
import { buildReport, type Report } from 'formats/report/report';
import { useSharing } from 'hooks/common/useSharing';
import { capturePng } from 'services/viewCapture';
import { selectResult } from 'store/selectors';
import { useAppSelector } from 'store/typedHooks';

interface ResultsModel {
  report: Report;
  /** While true, the screen mounts the copy of the report that is captured. */
  isSharing: boolean;
  captureTargetRef: RefObject<View | null>;
  startSharing: () => void;
  /** Call once the copy has been laid out. */
  shareCapture: () => void;
}

export const useResultsScreen = (resultId: string): ResultsModel => {
  const result = useAppSelector((state) => selectResult(state, resultId));
  const distanceUnit = useAppSelector(({ settings }) => settings.distanceUnit);
  const { runShare } = useSharing();
  const captureTargetRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);
  const report = useMemo(
    () => buildReport(result, distanceUnit),
    [result, distanceUnit],
  );

  return {
    report,
    isSharing,
    captureTargetRef,
    startSharing: () => setIsSharing(true),
    shareCapture: () =>
      runShare('png', async (sharing) => {
        try {
          // Layout is reported before the native views are mounted.
          await new Promise(requestAnimationFrame);
          await sharing.shareFile({
            baseName: createBaseName(report.title, new Date(result.computedAt)),
            extension: 'png',
            content: await capturePng(captureTargetRef),
          });
        } finally {
          setIsSharing(false);
        }
      }),
  };
};
