import type { ReactElement } from 'react';

import ItemGroup from 'components/ItemGroup';
import ListItem from 'components/ListItem';
import type { Daylight } from 'flight/daylight';
import { formatUtcTime } from 'formats/figures';

const EVENTS = [
  ['civilDawn', 'Civil twilight begins'],
  ['sunrise', 'Sunrise'],
  ['sunset', 'Sunset'],
  ['civilDusk', 'Civil twilight ends'],
] as const;

interface Props {
  daylight: Daylight;
  isClockWrong: boolean;
}

const DaylightGroup = ({ daylight, isClockWrong }: Props): ReactElement => (
  <ItemGroup
    title='Daylight today'
    note={
      isClockWrong
        ? 'This device’s clock looks wrong, so these times may be for another day.'
        : 'For the current day at the airport, with a sea-level horizon.'
    }
  >
    {daylight.isPolarDay && (
      <ListItem title='Polar day' caption='The sun does not set.' />
    )}
    {daylight.isPolarNight && (
      <ListItem title='Polar night' caption='The sun does not rise.' />
    )}
    {EVENTS.map(([event, title]) => {
      const time = daylight[event];
      return (
        <ListItem
          key={event}
          title={title}
          value={time ? formatUtcTime(time) : 'none today'}
        />
      );
    })}
  </ItemGroup>
);

export default DaylightGroup;
