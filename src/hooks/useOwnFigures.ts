import type { CurrentPrices } from '@troyline/domain/prices';
import type { Assay } from '@troyline/domain/value';
import { useState } from 'react';
import { readOwnFigures, type FigureInputs, type FigureName } from '../utils/ownFigures';

const NO_INPUTS: FigureInputs = { weightUnit: 'kg', contentUnit: 'g/t', texts: {} };

export type OwnFiguresForm = ReturnType<typeof useOwnFigures>;

export function useOwnFigures(catalogAssay: Assay | undefined, marketPrices: CurrentPrices) {
  const [inputs, setInputs] = useState(NO_INPUTS);
  const setTexts = (texts: FigureInputs['texts']) =>
    setInputs((previous) => ({ ...previous, texts: { ...previous.texts, ...texts } }));

  return {
    ...readOwnFigures(inputs, catalogAssay, marketPrices),
    weightUnit: inputs.weightUnit,
    contentUnit: inputs.contentUnit,
    setUnits: (units: Partial<Omit<FigureInputs, 'texts'>>) => setInputs({ ...inputs, ...units }),
    setText: (name: FigureName, text: string) => setTexts({ [name]: text }),
    resetFigures: (names: FigureName[]) =>
      setTexts(Object.fromEntries(names.map((name) => [name, undefined]))),
  };
}
