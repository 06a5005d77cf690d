import { model as createWmm } from 'geomagnetism';

import { isPole } from 'flight/greatCircle';
import type { CalculationResult } from 'types/calculationResult';
import type { Position } from 'types/position';

// Horizontal field strengths that bound the WMM blackout and caution zones.
const BLACKOUT_FIELD_NT = 2000;
const CAUTION_FIELD_NT = 6000;
const LAST_MODEL_YEAR = 2029;

export interface MagneticField {
  /** East is positive. Absent at a geographic pole and in the blackout zone. */
  variationDeg?: number;
  isCompassUnreliable: boolean;
}

export interface MagneticModel {
  name: string;
  date: Date;
  dateFlags: CalculationResult['dateFlags'];
  getField: (position: Position, altitudeKm?: number) => MagneticField;
}

/** Builds the model for `date`, or for `earliestDate` when the clock is earlier than that. */
export const createMagneticModel = (
  date: Date,
  earliestDate: Date,
): MagneticModel => {
  const isClockValid = date >= earliestDate;
  const modelDate = isClockValid ? date : earliestDate;
  const model = createWmm(modelDate, { allowOutOfBoundsModel: true });

  const dateFlags: MagneticModel['dateFlags'] = [];
  if (!isClockValid) dateFlags.push('clockBeforeEdition');
  if (modelDate.getUTCFullYear() > LAST_MODEL_YEAR)
    dateFlags.push('modelOutOfDate');

  return {
    name: model.name,
    date: modelDate,
    dateFlags,
    getField: (position, altitudeKm = 0) => {
      const { decl, h: horizontalFieldNt } = model.point([
        position.lat,
        position.lon,
        altitudeKm,
      ]);
      const hasVariation =
        !isPole(position) && horizontalFieldNt >= BLACKOUT_FIELD_NT;
      return {
        variationDeg: hasVariation ? decl : undefined,
        isCompassUnreliable: horizontalFieldNt < CAUTION_FIELD_NT,
      };
    },
  };
};
