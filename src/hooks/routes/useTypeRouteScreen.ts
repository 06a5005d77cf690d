import { useMemo, useState } from 'react';

import { useOverlay } from 'components/overlay/overlayContext';
import { getPointLabel } from 'flight/points';
import { formatPosition } from 'formats/coordinates/coordinateWriter';
import {
  readRouteString,
  type RouteToken,
  type TokenChoices,
} from 'formats/routeString/routeStringReader';
import { useDiscardGuard } from 'hooks/common/useDiscardGuard';
import { usePointLookup } from 'hooks/common/usePointLookup';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { replacePoints } from 'store/actions/planActions';
import { useAppDispatch } from 'store/typedHooks';
import type { Outcome } from 'utils/outcome';
import { joinParts } from 'utils/text';

interface TypeRouteModel {
  text: string;
  tokens: RouteToken[];
  error?: string;
  isReady: boolean;
  changeText: (text: string) => void;
  chooseMeaning: (token: RouteToken) => void;
  applyRoute: () => void;
}

const findError = (reading: Outcome<RouteToken[]>): string | undefined => {
  if (!reading.isOk) return reading.error;
  return reading.value.length === 0
    ? 'Type at least one point'
    : reading.value.find(({ error }) => error)?.error;
};

export const useTypeRouteScreen = (): TypeRouteModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const lookUpPoints = usePointLookup();
  const [text, setText] = useState('');
  const [choices, setChoices] = useState<TokenChoices>({});
  const [submitError, setSubmitError] = useState<string>();
  const releaseGuard = useDiscardGuard(text.trim() !== '');

  const reading = useMemo(
    () => lookUpPoints && readRouteString(text, lookUpPoints, choices),
    [choices, lookUpPoints, text],
  );
  const tokens = reading?.isOk ? reading.value : [];

  return {
    text,
    tokens,
    error: reading && !reading.isOk ? reading.error : submitError,
    isReady: reading !== undefined,
    changeText: (nextText) => {
      setText(nextText);
      setSubmitError(undefined);
    },
    chooseMeaning: (token) =>
      showOverlay({
        kind: 'sheet',
        title: `Meanings of ${token.text}`,
        items: token.meanings.map((point, index) => ({
          label: joinParts(
            getPointLabel(point),
            point.kind === 'airport' ? point.name : 'your waypoint',
          ),
          caption: joinParts(
            formatPosition(point),
            point.airportType === 'closed' && 'closed',
          ),
          icon:
            point.kind === 'airport' ? 'airplane-outline' : 'location-outline',
          isSelected: point === token.point,
          onPress: () => setChoices({ ...choices, [token.key]: index }),
        })),
      }),
    applyRoute: () => {
      if (!reading || !navigation.isFocused()) return;
      const error = findError(reading);
      setSubmitError(error);
      if (error) return;
      dispatch(replacePoints(tokens.flatMap(({ point }) => point ?? [])));
      releaseGuard();
      navigation.goBack();
    },
  };
};
