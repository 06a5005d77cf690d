import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Card from 'components/Card';
import Divider from 'components/Divider';
import Icon from 'components/Icon';
import IconAction from 'components/IconAction';
import ListItem from 'components/ListItem';
import type { SheetRequest } from 'components/overlay/overlayContext';
import { SPACE } from 'theme/tokens';

const MAX_WIDTH = 480;

interface Props {
  request: SheetRequest;
  onClose: () => void;
}

const ActionSheet = ({
  request: { title, items },
  onClose,
}: Props): ReactElement => (
  <Card isFlush style={styles.sheet}>
    <View style={styles.header}>
      <AppText
        role='heading'
        variant='heading'
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconAction
        icon='close'
        color='secondary'
        label='Close'
        onPress={onClose}
      />
    </View>
    <Divider />
    <ScrollView keyboardShouldPersistTaps='handled'>
      {items.map(
        (item, index) =>
          item && (
            <ListItem
              key={index}
              title={item.label}
              caption={item.caption}
              tags={
                item.isSelected ? [{ label: 'selected', tone: 'info' }] : []
              }
              isDestructive={item.isDestructive}
              leading={
                <Icon
                  name={item.icon}
                  color={item.isDestructive ? 'critical' : 'brand'}
                />
              }
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </ScrollView>
  </Card>
);

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
  },
  title: { flex: 1 },
});

export default ActionSheet;
