import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import AppText from 'components/AppText';
import Button from 'components/Button';
import Divider from 'components/Divider';
import Icon from 'components/Icon';
import Tag from 'components/Tag';
import WrapRow from 'components/WrapRow';
import { getPointLabel, type SnapshotStatus } from 'flight/points';
import { formatPosition } from 'formats/coordinates/coordinateWriter';
import { getPointIcon, listPointTags } from 'screens/common/pointAppearance';
import { defineStyles } from 'theme/paletteContext';
import { RADII, SPACE } from 'theme/tokens';
import type { PointSnapshot } from 'types/routePoint';

const BADGE_SIZE = 28;

interface Props {
  point: PointSnapshot;
  badgeText: string;
  roleLabel?: string;
  status: SnapshotStatus;
  isLifted?: boolean;
  grip?: ReactElement;
  onPress: () => void;
  onUpdate: (point: PointSnapshot) => void;
}

const PointTile = ({
  point,
  badgeText,
  roleLabel,
  status,
  isLifted = false,
  grip,
  onPress,
  onUpdate,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isLifted && styles.lifted]}>
      <View style={styles.row}>
        <Pressable
          role='button'
          onPress={onPress}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          <View style={styles.badge}>
            <AppText variant='label' color='onBrand' isCentered>
              {badgeText}
            </AppText>
          </View>
          <View style={styles.text}>
            <View style={styles.nameLine}>
              <Icon name={getPointIcon(point)} size={14} />
              <AppText variant='strong' numberOfLines={2}>
                {getPointLabel(point)}{' '}
                <AppText variant='caption'>
                  {point.kind === 'airport' ? point.name : point.ident}
                </AppText>
              </AppText>
            </View>
            <WrapRow>
              <AppText variant='caption'>{formatPosition(point)}</AppText>
              {listPointTags(point).map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
              {roleLabel !== undefined && <Tag label={roleLabel} tone='info' />}
              {status !== 'current' && <Tag label={status} tone='caution' />}
            </WrapRow>
          </View>
        </Pressable>
        {grip}
      </View>
      {status === 'changed' && (
        <>
          <Divider />
          <Button
            label='Update'
            icon='refresh-outline'
            variant='plain'
            onPress={() => onUpdate(point)}
          />
        </>
      )}
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADII.control,
    backgroundColor: palette.card,
  },
  lifted: { borderColor: palette.brand },
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  pressed: { backgroundColor: palette.brandTint },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.round,
    backgroundColor: palette.brand,
  },
  text: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));

export default PointTile;
