import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Card from 'components/Card';
import Divider from 'components/Divider';
import { SPACE } from 'theme/tokens';

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

/** A titled card of a few rows. For a long list, use CardList. */
const ItemGroup = ({ title, note, children }: Props): ReactElement => (
  <View style={styles.group}>
    <AppText role='heading' variant='label'>
      {title}
    </AppText>
    <Card isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {child}
        </>
      ))}
    </Card>
    {note !== undefined && <AppText variant='caption'>{note}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, marginBottom: SPACE.xs },
});

export default ItemGroup;
