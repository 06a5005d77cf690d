import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import AppText from 'components/AppText';
import Banner from 'components/Banner';
import CardList from 'components/CardList';
import EmptyNotice from 'components/EmptyNotice';
import Tag from 'components/Tag';
import WrapRow from 'components/WrapRow';
import { useImportSelection } from 'hooks/import/useImportSelection';
import SelectionButtons from 'screens/common/SelectionButtons';
import StackPage from 'screens/common/StackPage';
import SubmitBar from 'screens/common/SubmitBar';
import PreviewEntry from 'screens/import/PreviewEntry';
import type { ImportDocument } from 'types/importDocument';
import { formatCount } from 'utils/text';

interface Props {
  fileName: string;
  document: ImportDocument;
  onPickAnother: () => void;
}

const ImportChecklist = ({
  fileName,
  document,
  onPickAnother,
}: Props): ReactElement => {
  const {
    selection,
    pointCount,
    isImporting,
    error,
    toggleItem,
    selectAll,
    selectNone,
    importItems,
  } = useImportSelection(document);
  const { routes, points, skipped, hasNetworkLink } = document;
  const items = useMemo(
    () => [...routes, ...points, ...skipped],
    [routes, points, skipped],
  );
  const label =
    pointCount === 0 && selection.size > 0
      ? `Import ${formatCount(selection.size, 'route')}`
      : `Import ${pointCount}`;

  return (
    <StackPage
      title='Import preview'
      footer={
        points.length > 0 && (
          <SubmitBar
            label={label}
            error={error}
            isDisabled={selection.size === 0}
            isBusy={isImporting}
            onPress={importItems}
          />
        )
      }
    >
      <CardList
        items={items}
        getKey={(_, index) => String(index)}
        renderRow={(item) => (
          <PreviewEntry
            item={item}
            isChecked={selection.has(item)}
            onToggle={toggleItem}
          />
        )}
        header={
          <>
            <View>
              <AppText variant='heading' numberOfLines={2}>
                {fileName}
              </AppText>
              <WrapRow isSpread>
                <WrapRow>
                  <AppText variant='label'>
                    {formatCount(points.length, 'point')}
                  </AppText>
                  {skipped.length > 0 && (
                    <Tag label={`${skipped.length} skipped`} tone='caution' />
                  )}
                </WrapRow>
                {points.length > 0 && (
                  <SelectionButtons
                    onSelectAll={selectAll}
                    onSelectNone={selectNone}
                  />
                )}
              </WrapRow>
            </View>
            {hasNetworkLink && items.length > 0 && (
              <Banner
                tone='caution'
                title='This file also links to online data, which is not imported.'
              />
            )}
          </>
        }
        empty={
          <EmptyNotice
            icon='document-outline'
            title='Nothing to import'
            caption={
              hasNetworkLink
                ? 'This file links to online data and holds no points. Export it again with the points included.'
                : 'This file holds no points.'
            }
            action={{ label: 'Choose another file', onPress: onPickAnother }}
          />
        }
      />
    </StackPage>
  );
};

export default ImportChecklist;
