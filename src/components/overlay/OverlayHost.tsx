import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActionSheet from 'components/overlay/ActionSheet';
import {
  OverlayContext,
  type OverlayRequest,
} from 'components/overlay/overlayContext';
import PromptDialog from 'components/overlay/PromptDialog';
import QuestionDialog from 'components/overlay/QuestionDialog';
import { defineStyles } from 'theme/paletteContext';
import { SPACE } from 'theme/tokens';

interface Props {
  children: ReactNode;
}

/** Shows every menu and dialog in one Modal: iOS cannot present one while another is closing. */
const OverlayHost = ({ children }: Props): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [request, setRequest] = useState<OverlayRequest>();

  // A request that has already been replaced by another must not close that one.
  const handleClose = (): void =>
    setRequest((current) => (current === request ? undefined : current));

  return (
    <OverlayContext value={setRequest}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType='fade'
          aria-label={request.title}
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={handleClose}
        >
          <KeyboardAvoidingView behavior='padding' style={styles.scrim}>
            {request.kind === 'sheet' && (
              <Pressable
                role='button'
                aria-label='Dismiss menu'
                onPress={handleClose}
                style={StyleSheet.absoluteFill}
              />
            )}
            <View
              style={[
                styles.content,
                request.kind === 'sheet' && styles.bottom,
                { marginTop: insets.top, marginBottom: insets.bottom },
              ]}
            >
              {request.kind === 'sheet' && (
                <ActionSheet request={request} onClose={handleClose} />
              )}
              {request.kind === 'question' && (
                <QuestionDialog request={request} onClose={handleClose} />
              )}
              {request.kind === 'prompt' && (
                <PromptDialog request={request} onClose={handleClose} />
              )}
            </View>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </OverlayContext>
  );
};

const useStyles = defineStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  bottom: { justifyContent: 'flex-end' },
}));

export default OverlayHost;
