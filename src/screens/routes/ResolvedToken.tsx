import type { ReactElement } from 'react';

import Button from 'components/Button';
import ListItem from 'components/ListItem';
import { formatPosition } from 'formats/coordinates/coordinateWriter';
import type { RouteToken } from 'formats/routeString/routeStringReader';
import { getPointIcon, listPointTags } from 'screens/common/pointAppearance';
import { joinParts } from 'utils/text';

interface Props {
  token: RouteToken;
  onChooseMeaning: (token: RouteToken) => void;
}

const ResolvedToken = ({ token, onChooseMeaning }: Props): ReactElement => {
  const { text, point, meanings, isUserChoice } = token;
  if (!point)
    return (
      <ListItem
        isDestructive
        icon='help-outline'
        title={text}
        subtitle='Not recognised'
      />
    );

  const isAmbiguous = meanings.length > 1;
  const tags = listPointTags(point);
  if (isAmbiguous)
    tags.push({
      label: `${isUserChoice ? 'your choice' : 'nearest'} of ${meanings.length} meanings`,
      tone: 'caution',
    });

  return (
    <>
      <ListItem
        icon={getPointIcon(point)}
        title={text}
        tags={tags}
        subtitle={
          point.kind === 'coordinate'
            ? 'Coordinates'
            : joinParts(point.ident !== text && point.ident, point.name)
        }
        caption={formatPosition(point)}
      />
      {isAmbiguous && (
        <Button
          label={`Other meanings of ${text}`}
          variant='plain'
          onPress={() => onChooseMeaning(token)}
        />
      )}
    </>
  );
};

export default ResolvedToken;
