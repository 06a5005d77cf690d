import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from 'components/AppText';
import Card from 'components/Card';
import { SIZES, SPACE } from 'theme/tokens';

interface Props {
  title: string;
  children: ReactNode;
}

const Dialog = ({ title, children }: Props): ReactElement => (
  <Card isFlush style={styles.dialog}>
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    >
      <AppText role='heading' variant='heading'>
        {title}
      </AppText>
      {children}
    </ScrollView>
  </Card>
);

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, width: '100%', maxWidth: SIZES.maxDialogWidth },
  content: { gap: SPACE.md, padding: SPACE.lg },
});

export default Dialog;
