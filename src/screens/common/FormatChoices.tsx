import type { ReactElement } from 'react';

import Icon from 'components/Icon';
import ItemGroup from 'components/ItemGroup';
import ListItem from 'components/ListItem';
import Spinner from 'components/Spinner';

export interface FormatChoice<Format> {
  format: Format;
  title: string;
  caption: string;
}

export const KML_CHOICE: FormatChoice<'kml'> = {
  format: 'kml',
  title: 'KML',
  caption: 'For globe viewers',
};
export const GPX_CHOICE: FormatChoice<'gpx'> = {
  format: 'gpx',
  title: 'GPX',
  caption: 'For navigation apps and handheld GPS units',
};

interface Props<Format> {
  title: string;
  note: string;
  choices: FormatChoice<Format>[];
  busyFormat?: string;
  onChoose: (format: Format) => void;
}

const FormatChoices = <Format extends string>({
  title,
  note,
  choices,
  busyFormat,
  onChoose,
}: Props<Format>): ReactElement => (
  <ItemGroup title={title} note={note}>
    {choices.map(({ format, ...text }) => (
      <ListItem
        key={format}
        {...text}
        trailing={
          busyFormat === format ? (
            <Spinner />
          ) : (
            <Icon name='share-outline' color='brand' />
          )
        }
        onPress={() => onChoose(format)}
      />
    ))}
  </ItemGroup>
);

export default FormatChoices;
