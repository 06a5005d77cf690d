import type { ReactElement } from 'react';

import ScrollBody from 'components/ScrollBody';
import {
  useWaypointExportScreen,
  type WaypointFileFormat,
} from 'hooks/waypoints/useWaypointExportScreen';
import FormatChoices, {
  GPX_CHOICE,
  KML_CHOICE,
} from 'screens/common/FormatChoices';
import StackPage from 'screens/common/StackPage';
import { formatCount } from 'utils/text';

// A screen, not a menu: iOS cannot open the share sheet while a Modal is closing.
const WaypointExportScreen = (): ReactElement => {
  const { waypointCount, busyFormat, exportWaypoints } =
    useWaypointExportScreen();
  return (
    <StackPage title='Export waypoints'>
      <ScrollBody>
        <FormatChoices<WaypointFileFormat>
          title={formatCount(waypointCount, 'waypoint')}
          note='Either file holds names, idents, positions and notes, and imports into Legwork again.'
          choices={[KML_CHOICE, GPX_CHOICE]}
          busyFormat={busyFormat}
          onChoose={exportWaypoints}
        />
      </ScrollBody>
    </StackPage>
  );
};

export default WaypointExportScreen;
