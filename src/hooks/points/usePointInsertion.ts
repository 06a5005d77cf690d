import { useCallback } from 'react';

import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { showOutcome } from 'services/toasts';
import { insertPoint } from 'store/actions/planActions';
import { useAppDispatch } from 'store/typedHooks';
import type { PointTarget } from 'types/navigation';
import type { PointSnapshot } from 'types/routePoint';

/** Returns a function that puts a point into the route, once, and returns to Plan. */
export const usePointInsertion = (
  target: PointTarget = 'end',
): ((point: PointSnapshot) => void) => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();

  return useCallback(
    (point) => {
      if (!navigation.isFocused()) return;
      showOutcome(dispatch(insertPoint(point, target)));
      navigation.popToTop();
    },
    [dispatch, navigation, target],
  );
};
