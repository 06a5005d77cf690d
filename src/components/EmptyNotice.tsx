import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Button, { type ButtonAction } from 'components/Button';
import type { IconName } from 'components/Icon';
import IconBadge from 'components/IconBadge';
import { SIZES, SPACE } from 'theme/tokens';
import type { Tone } from 'types/notice';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** Fills a screen that is empty, loading or failed. */
const EmptyNotice = ({
  icon,
  tone,
  title,
  caption,
  action,
  children,
}: Props): ReactElement => (
  <View style={styles.notice}>
    <IconBadge icon={icon} tone={tone} size={64} />
    <AppText role='heading' variant='heading' isCentered style={styles.text}>
      {title}
    </AppText>
    {caption !== undefined && (
      <AppText
        variant='figure'
        color='secondary'
        isCentered
        style={styles.text}
      >
        {caption}
      </AppText>
    )}
    {children}
    {action && <Button {...action} variant='outlined' style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    paddingVertical: SPACE.xl,
  },
  text: { maxWidth: '100%' },
  action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xl },
});

export default EmptyNotice;
