import type { CurrentPrices } from '@troyline/domain/prices';
import type { Assay } from '@troyline/domain/value';
import { useState } from 'react';
import {
  changeUnits,
  readOwnFigures,
  type FigureInputs,
  type FigureName,
  type Units,
} from '../utils/ownFigures';

const NO_INPUTS: FigureInputs = { weightUnit: 'kg', contentUnit: 'g/t', texts: {} };

export type OwnFiguresForm = ReturnType<typeof useOwnFigures>;

export function useOwnFigures(catalogAssay: Assay | undefined, marketPrices: CurrentPrices) {
  const [inputs, setInputs] = useState(NO_INPUTS);
  const figures = readOwnFigures(inputs, catalogAssay, marketPrices);
  const setTexts = (texts: FigureInputs['texts']) =>
    setInputs((previous) => ({ ...previous, texts: { ...previous.texts, ...texts } }));

  return {
    ...figures,
    weightUnit: inputs.weightUnit,
    contentUnit: inputs.contentUnit,
    setUnits: (units: Partial<Units>) => setInputs(changeUnits(inputs, figures, units)),
    setText: (name: FigureName, text: string) => setTexts({ [name]: text }),
    resetFigures: (names: FigureName[]) =>
      setTexts(Object.fromEntries(names.map((name) => [name, undefined]))),
  };
}
