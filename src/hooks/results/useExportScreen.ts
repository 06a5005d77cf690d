import { useMemo } from 'react';

import { writeFplRoute } from 'formats/export/fplWriter';
import { writeGpxRoute } from 'formats/export/gpxWriter';
import { writeKmlRoute } from 'formats/export/kmlWriter';
import { createBaseName } from 'formats/fileName';
import { writeNavLog } from 'formats/navLog/navLogWriter';
import { PAGE_SIZES } from 'formats/navLog/pageLayout';
import { formatRouteTitle } from 'formats/report/routeTitle';
import { writeRouteString } from 'formats/routeString/routeStringWriter';
import { useAirportCatalog } from 'hooks/common/useAirportCatalog';
import { usePointLookup } from 'hooks/common/usePointLookup';
import { useSharing } from 'hooks/common/useSharing';
import { selectResult } from 'store/selectors';
import { useAppSelector } from 'store/typedHooks';

const ROUTE_WRITERS = {
  gpx: writeGpxRoute,
  kml: writeKmlRoute,
  fpl: writeFplRoute,
};

export type ExportFormat = 'pdf' | 'txt' | keyof typeof ROUTE_WRITERS;

interface ExportModel {
  routeText: string;
  busyFormat?: string;
  exportResult: (format: ExportFormat) => void;
}

/** Returns undefined until the airport catalog has loaded. */
export const useExportScreen = (resultId: string): ExportModel | undefined => {
  const result = useAppSelector((state) => selectResult(state, resultId));
  const { distanceUnit, paperSize } = useAppSelector(
    ({ settings }) => settings,
  );
  const { catalog } = useAirportCatalog();
  const lookUpPoints = usePointLookup();
  const { busyKey, runShare } = useSharing();
  const routeText = useMemo(
    () => lookUpPoints && writeRouteString(result.points, lookUpPoints),
    [lookUpPoints, result],
  );
  if (!catalog || routeText === undefined) return undefined;

  const title = formatRouteTitle(result.points);
  const baseName = createBaseName(title, new Date(result.computedAt));

  return {
    routeText,
    busyFormat: busyKey,
    exportResult: (format) =>
      runShare(format, (sharing) => {
        if (format === 'pdf') {
          const html = writeNavLog(result, {
            distanceUnit,
            paperSize,
            findDetails: catalog.findDetails,
          });
          return sharing.sharePdf({
            baseName,
            html,
            pageSize: PAGE_SIZES[paperSize],
          });
        }
        const content =
          format === 'txt'
            ? routeText
            : ROUTE_WRITERS[format](title, result.points);
        return sharing.shareFile({ baseName, extension: format, content });
      }),
  };
};
