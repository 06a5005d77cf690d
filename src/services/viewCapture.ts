import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Returns a view as a base64 PNG. Without useRenderInContext, iOS leaves a tall view blank. */
export const capturePng = (viewRef: RefObject<View | null>): Promise<string> =>
  captureRef(viewRef, {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
