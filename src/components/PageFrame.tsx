import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from 'components/AppText';
import IconAction from 'components/IconAction';
import WrapRow from 'components/WrapRow';
import { defineStyles } from 'theme/paletteContext';
import { SIZES, SPACE } from 'theme/tokens';

export interface PageFrameProps {
  title: string;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar takes the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
  onBack?: () => void;
}

const PageFrame = ({
  title,
  actions,
  footer,
  isTab = false,
  children,
  onBack,
}: PageFrameProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.page, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <View
          style={[
            onBack && styles.stackBar,
            sideInsets,
            { paddingTop: insets.top },
          ]}
        >
          <View
            style={[
              styles.column,
              styles.bar,
              onBack ? styles.barWithBack : styles.barWithoutBack,
            ]}
          >
            {onBack && (
              <IconAction icon='chevron-back' label='Back' onPress={onBack} />
            )}
            <View style={styles.barContent}>
              <WrapRow isSpread>
                <AppText role='heading' variant={onBack ? 'heading' : 'title'}>
                  {title}
                </AppText>
                <WrapRow>{actions}</WrapRow>
              </WrapRow>
            </View>
          </View>
        </View>
        <View style={[styles.fill, sideInsets]}>
          <View style={[styles.fill, styles.column]}>
            <View style={styles.fill}>{children}</View>
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
  },
  stackBar: {
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  bar: { flexDirection: 'row' },
  barWithBack: { paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
  barWithoutBack: { paddingTop: SPACE.md, paddingHorizontal: SPACE.lg },
  barContent: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
}));

export default PageFrame;
