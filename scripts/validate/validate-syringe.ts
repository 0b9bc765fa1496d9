import path from 'node:path';

import { readJsonLines } from '@/scripts/validate/read-rows';
import type { ValidationCheck } from '@/scripts/validate/validation-check';
import { measureSyringeStrokes } from '@/src/clinical/calibration/measure-syringe-strokes';

type Recording = { id: string; flowSamples: number[]; expected: { strokeCount: number } };

function checkSegmentation({ id, flowSamples, expected }: Recording): ValidationCheck {
  const volumesL = measureSyringeStrokes(flowSamples).map(({ volumeL }) => volumeL);
  const isCorrect = volumesL.length === expected.strokeCount;
  return {
    label: `Segmentation of ${id}`,
    summary: `${volumesL.length} strokes of ${Math.min(...volumesL)}-${Math.max(...volumesL)} L`,
    failures: isCorrect ? [] : [`expected ${expected.strokeCount} strokes`],
  };
}

export function validateSyringe(directory: string): ValidationCheck[] {
  const filePath = path.join(directory, 'syringe_recordings.jsonl');
  return readJsonLines<Recording>(filePath).map(checkSegmentation);
}
