import {
  findEcscRangeViolation,
  type EcscRangeViolation,
} from '@/src/clinical/reference/ecsc-distribution';
import type { ReferenceSubject } from '@/src/clinical/reference/reference-types';
import type { ResultParam } from '@/src/records/result';
import type { EquationSet, RefSet } from '@/src/records/session';

type EquationSetSelection = {
  equationSet: EquationSet;
  /** Why ERS was replaced by GLI-2012; null when refSet applies. */
  fallbackReason: EcscRangeViolation | null;
};

const EQUATION_SETS: Record<RefSet, EquationSet> = {
  GLI: 'gli_2012',
  GLI_GLOBAL: 'gli_global_2022',
  ERS: 'ecsc_1993',
};

/** The parameters that use one equation set under every RefSet. */
const FIXED_EQUATION_SETS: Partial<Record<ResultParam, EquationSet>> = {
  PEF: 'ecsc_1993',
  VC: 'gli_2021_volumes',
  IC: 'gli_2021_volumes',
  ERV: 'gli_2021_volumes',
};

/** Selects the equations for FEV1, FVC and their ratio. */
export function selectEquationSet(refSet: RefSet, subject: ReferenceSubject): EquationSetSelection {
  const fallbackReason = refSet === 'ERS' ? findEcscRangeViolation(subject) : null;
  return { equationSet: fallbackReason ? 'gli_2012' : EQUATION_SETS[refSet], fallbackReason };
}

export function getParameterEquationSet(
  parameter: ResultParam,
  selectedSet: EquationSet,
): EquationSet {
  return FIXED_EQUATION_SETS[parameter] ?? selectedSet;
}
