import { MAX_HISTORY_RESULTS, MAX_STORAGE_KEY_BYTES } from 'constants/limits';
import { calculateFlight } from 'flight/calculateFlight';
import { encodeRecord } from 'formats/records/recordCodec';
import { commitAction } from 'store/actions/storageActions';
import { getCalculationAccess, isUnlimited } from 'store/calculationAccess';
import { selectAircraft, selectFuelOnBoard } from 'store/selectors';
import { freeCalculationUsed } from 'store/slices/entitlementSlice';
import { historyCleared, resultArchived } from 'store/slices/historySlice';
import {
  calculationFinished,
  calculationStarted,
  resultProduced,
} from 'store/slices/transientSlice';
import type { AppThunk, WriteThunk } from 'store/thunkTypes';
import type { CalculationResult } from 'types/calculationResult';
import { pointSnapshotSchema } from 'types/routePoint';
import { countUtf8Bytes } from 'utils/text';

export type CalculationOutcome =
  | { status: 'calculated'; result: CalculationResult }
  | { status: 'countNotStored'; error: string }
  | { status: 'paymentRequired' | 'incompletePlan' | 'alreadyRunning' };

/** Calculates the current plan. A free calculation is counted in storage before it resolves. */
export const runCalculation =
  (): AppThunk<Promise<CalculationOutcome>> =>
  async (dispatch, getState, { airports, getCurrentDate, createId }) => {
    const state = getState();
    const { route } = state;
    const aircraft = selectAircraft(state);
    if (state.transient.isCalculating) return { status: 'alreadyRunning' };
    if (!aircraft || route.points.length < 2)
      return { status: 'incompletePlan' };

    const date = getCurrentDate();
    const access = getCalculationAccess(state.entitlement, date);
    const isFreeCalculation =
      access.kind === 'free' && access.remainingCount > 0;
    if (!isFreeCalculation && !isUnlimited(access))
      return { status: 'paymentRequired' };

    const result = calculateFlight({
      resultId: createId(),
      routeId: route.id,
      points: route.points.map((point) => pointSnapshotSchema.parse(point)),
      alternate: route.alternate,
      aircraft,
      fuelOnBoard: selectFuelOnBoard(state),
      date,
      airportEdition: airports.edition.date,
    });

    if (isFreeCalculation) {
      dispatch(calculationStarted());
      const counted = await dispatch(
        commitAction(freeCalculationUsed(), ['entitlement']),
      );
      dispatch(calculationFinished());
      if (!counted.isOk)
        return { status: 'countNotStored', error: counted.error };
    }
    dispatch(resultProduced(result));
    return { status: 'calculated', result };
  };

/** Returns how many of `results`, newest first, fit in one storage key. */
const countStorableResults = (results: CalculationResult[]): number => {
  let totalBytes = 0;
  for (const [index, result] of results
    .slice(0, MAX_HISTORY_RESULTS)
    .entries()) {
    totalBytes += countUtf8Bytes(encodeRecord([result]));
    if (totalBytes > MAX_STORAGE_KEY_BYTES) return index;
  }
  return MAX_HISTORY_RESULTS;
};

export const archiveResult =
  (result: CalculationResult): WriteThunk =>
  (dispatch, getState) =>
    dispatch(
      commitAction(
        resultArchived({
          result,
          maxCount: countStorableResults([result, ...getState().history]),
        }),
        ['history'],
      ),
    );

export const clearHistory = (): WriteThunk =>
  commitAction(historyCleared(), ['history']);
