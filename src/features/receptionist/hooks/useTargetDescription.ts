import { describeTarget, type KeyTarget, type TargetDescription } from '../lib/targets';
import { useTargetDirectory } from './useTargetDirectory';

/** Follows renames and online states live. */
export function useTargetDescription(target: KeyTarget): TargetDescription {
  return describeTarget(target, useTargetDirectory());
}
