import { writeGpxWaypoints } from 'formats/export/gpxWriter';
import { writeKmlWaypoints } from 'formats/export/kmlWriter';
import { createBaseName } from 'formats/fileName';
import { useServices } from 'hooks/common/useServices';
import { useSharing } from 'hooks/common/useSharing';
import { useAppSelector } from 'store/typedHooks';

const WAYPOINT_WRITERS = { kml: writeKmlWaypoints, gpx: writeGpxWaypoints };

export type WaypointFileFormat = keyof typeof WAYPOINT_WRITERS;

interface WaypointExportModel {
  waypointCount: number;
  busyFormat?: string;
  exportWaypoints: (format: WaypointFileFormat) => void;
}

export const useWaypointExportScreen = (): WaypointExportModel => {
  const { getCurrentDate } = useServices();
  const waypoints = useAppSelector((state) => state.waypoints);
  const { busyKey, runShare } = useSharing();
  return {
    waypointCount: waypoints.length,
    busyFormat: busyKey,
    exportWaypoints: (extension) =>
      runShare(extension, (sharing) =>
        sharing.shareFile({
          baseName: createBaseName('waypoints', getCurrentDate()),
          extension,
          content: WAYPOINT_WRITERS[extension](waypoints),
        }),
      ),
  };
};
