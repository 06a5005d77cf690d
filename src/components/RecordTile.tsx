import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import AppText from 'components/AppText';
import IconAction from 'components/IconAction';
import Tag, { type TagProps } from 'components/Tag';
import WrapRow from 'components/WrapRow';
import { defineStyles } from 'theme/paletteContext';
import { SPACE } from 'theme/tokens';

interface Props {
  title: string;
  caption: string;
  tags: TagProps[];
  onPress: () => void;
  onOpenMenu?: () => void;
}

const RecordTile = ({
  title,
  caption,
  tags,
  onPress,
  onOpenMenu,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View>
      <Pressable
        role='button'
        onPress={onPress}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <View style={onOpenMenu && styles.besideMenu}>
          <AppText variant='heading'>{title}</AppText>
          <AppText variant='caption' numberOfLines={3}>
            {caption}
          </AppText>
        </View>
        <WrapRow>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </WrapRow>
      </Pressable>
      {onOpenMenu && (
        <View style={styles.menu}>
          <IconAction
            icon='ellipsis-horizontal'
            color='secondary'
            label={`Options for ${title}`}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  main: { gap: SPACE.sm, padding: SPACE.lg },
  besideMenu: { paddingRight: SPACE.xxl },
  menu: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  pressed: { backgroundColor: palette.brandTint },
}));

export default RecordTile;
