import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import AppText from 'components/AppText';
import type { IconName } from 'components/Icon';
import IconBadge from 'components/IconBadge';
import Tag, { type TagProps } from 'components/Tag';
import { useTextWidth } from 'components/useTextWidth';
import WrapRow from 'components/WrapRow';
import { defineStyles } from 'theme/paletteContext';
import { SIZES, SPACE } from 'theme/tokens';

const MIN_WIDTH_FOR_ICON = 260;

export interface ListItemProps {
  title: string;
  subtitle?: string;
  caption?: string;
  /** Shown opposite the title. */
  value?: string;
  icon?: IconName;
  tags?: TagProps[];
  isDestructive?: boolean;
  /** Decorations at either end of the pressable area. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control after the pressable area. */
  action?: ReactNode;
  accessibility?: Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'>;
  testID?: string;
  onPress?: () => void;
}

const ListItem = ({
  title,
  subtitle,
  caption,
  value,
  icon,
  tags = [],
  isDestructive = false,
  leading,
  trailing,
  action,
  accessibility,
  testID,
  onPress,
}: ListItemProps): ReactElement => {
  const styles = useStyles();
  const hasRoomForIcon = useTextWidth() >= MIN_WIDTH_FOR_ICON;
  const mainStyle = [styles.main, action !== undefined && styles.beforeAction];

  const content = (
    <>
      {leading}
      {icon && hasRoomForIcon && (
        <IconBadge icon={icon} tone={isDestructive ? 'critical' : 'info'} />
      )}
      <View style={styles.text}>
        <WrapRow isSpread={value !== undefined}>
          <AppText
            variant={subtitle ? 'strong' : 'body'}
            color={isDestructive ? 'critical' : 'ink'}
          >
            {title}
          </AppText>
          {tags.map((tag, index) => (
            <Tag key={index} {...tag} />
          ))}
          {value !== undefined && <AppText color='secondary'>{value}</AppText>}
        </WrapRow>
        {!!subtitle && <AppText variant='figure'>{subtitle}</AppText>}
        {!!caption && <AppText variant='caption'>{caption}</AppText>}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role='button'
          {...accessibility}
          testID={testID}
          onPress={() => onPress()}
          style={({ pressed }) => [mainStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible testID={testID} style={mainStyle}>
          {content}
        </View>
      )}
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  beforeAction: { paddingRight: 0 },
  text: { flex: 1 },
  action: { paddingRight: SPACE.xs },
  pressed: { backgroundColor: palette.brandTint },
}));

export default ListItem;
