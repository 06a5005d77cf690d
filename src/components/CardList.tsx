import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import Divider from 'components/Divider';
import { defineStyles } from 'theme/paletteContext';
import { RADII, SPACE } from 'theme/tokens';

interface Props<T> {
  items: T[];
  getKey: (item: T, index: number) => string;
  renderRow: (item: T) => ReactElement;
  /** Gives each row a card of its own. */
  isSeparated?: boolean;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A virtualised list whose rows form one rounded card. */
const CardList = <T,>({
  items,
  getKey,
  renderRow,
  isSeparated = false,
  header,
  empty,
}: Props<T>): ReactElement => {
  const styles = useStyles();
  const listRef = useRef<FlatList<T>>(null);
  const firstKey = items.length > 0 ? getKey(items[0], 0) : undefined;

  // New records are added at the top, which may be scrolled out of view.
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [firstKey],
  );

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const isFirst = isSeparated || index === 0;
        const isLast = isSeparated || index === items.length - 1;
        return (
          <View
            style={[
              styles.row,
              isFirst && styles.firstRow,
              isLast && styles.lastRow,
            ]}
          >
            {!isFirst && <Divider isInset />}
            {renderRow(item)}
          </View>
        );
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps='handled'
      tabIndex={0}
      windowSize={3}
    />
  );
};

const useStyles = defineStyles((palette) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  header: { gap: SPACE.md, marginBottom: SPACE.md },
  row: { overflow: 'hidden', backgroundColor: palette.card },
  firstRow: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACE.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));

export default CardList;
