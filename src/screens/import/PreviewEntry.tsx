import { memo, type ReactElement } from 'react';

import CheckItem from 'components/CheckItem';
import Icon from 'components/Icon';
import ListItem from 'components/ListItem';
import type { TagProps } from 'components/Tag';
import { formatPosition } from 'formats/coordinates/coordinateWriter';
import type { SelectableItem } from 'hooks/import/useImportSelection';
import type { ImportedPoint, SkippedItem } from 'types/importDocument';
import { formatCount } from 'utils/text';

interface Props {
  item: SelectableItem | SkippedItem;
  isChecked: boolean;
  onToggle: (item: SelectableItem) => void;
}

const listTags = ({
  duplicateOf,
  airport,
  isNameShortened,
  areNotesShortened,
}: ImportedPoint): TagProps[] => {
  const tags: TagProps[] = [];
  if (airport) tags.push({ label: 'known airport', tone: 'info' });
  if (duplicateOf) tags.push({ label: 'duplicate', tone: 'caution' });
  if (isNameShortened) tags.push({ label: 'name shortened', tone: 'caution' });
  if (areNotesShortened)
    tags.push({ label: 'notes shortened', tone: 'caution' });
  return tags;
};

const renderSkipped = (title: string, caption: string): ReactElement => (
  <ListItem
    leading={<Icon name='remove-circle-outline' size={22} />}
    title={title}
    caption={caption}
  />
);

const PreviewEntry = ({ item, isChecked, onToggle }: Props): ReactElement => {
  if ('reason' in item)
    return renderSkipped(item.name, `Skipped: ${item.reason}`);

  const checkProps = { isChecked, onToggle: () => onToggle(item) };
  if ('fields' in item)
    return (
      <CheckItem
        {...checkProps}
        title={item.fields.name}
        caption={formatPosition(item.fields)}
        tags={listTags(item)}
      />
    );
  if (item.error)
    return renderSkipped(item.name, `Not saved as a route: ${item.error}`);
  return (
    <CheckItem
      {...checkProps}
      title={item.name}
      caption={`Goes to Saved routes with its ${formatCount(item.points.length, 'point')}`}
      tags={[{ label: 'route', tone: 'info' }]}
    />
  );
};

export default memo(PreviewEntry);
